import { phenomenonSummarySchema } from '@earthshine/domain/catalog/catalogApi';
import { renderAsync, screen } from '@testing-library/react-native';
import { Icon } from '../../../src/components/Icon';
import { Illustration } from '../../../src/components/illustration/Illustration';
import { TrailScene } from '../../../src/components/illustration/scenes/TrailScene';
import { TypeIcon } from '../../../src/components/TypeIcon';

const { type, family } = phenomenonSummarySchema.parse({
  id: 'wallabies',
  name: 'Wallabies',
  type: 'life',
  family: 'marsupial',
});

it('draws the trail scene for an unknown family', async () => {
  await renderAsync(<Illustration scene={family} height={120} />);

  expect(screen.UNSAFE_queryByType(TrailScene)).not.toBeNull();
});

it("shows the type's icon for an unknown family", async () => {
  await renderAsync(<TypeIcon type={type} family={family} />);

  expect(screen.UNSAFE_getByType(Icon).props.name).toBe('paw-outline');
});
