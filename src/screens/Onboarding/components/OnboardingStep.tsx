import type { PropsWithChildren, ReactNode } from 'react';
import {
  ScrollView,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import type { IconName } from '../../../components/Icon';
import { IconText } from '../../../components/IconText';
import {
  Illustration,
  type SceneName,
} from '../../../components/illustration/Illustration';
import { Page, usePageContentStyle } from '../../../components/Page';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../theme/metrics';

const STEP_COUNT = 3;
/** The height that the text and buttons need at the default text size. */
const CONTENT_HEIGHT = 440;
const MIN_ILLUSTRATION_HEIGHT = 140;

interface Props extends PropsWithChildren {
  stepNumber: number;
  scene: SceneName;
  title: string;
  message: string;
  points: { icon: IconName; text: string }[];
}

/** `children` are the buttons at the bottom. */
export function OnboardingStep({
  stepNumber,
  scene,
  title,
  message,
  points,
  children,
}: Props): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <Page isFullBleed>
      <StatusBar barStyle="light-content" />
      <ScrollView bounces={false}>
        <Illustration
          scene={scene}
          height={Math.max(MIN_ILLUSTRATION_HEIGHT, height - CONTENT_HEIGHT)}
        />
        <View style={styles.text}>
          <Text variant="overline" color="textMuted">
            Step {stepNumber} of {STEP_COUNT}
          </Text>
          <Text variant="display" role="heading">
            {title}
          </Text>
          <Text>{message}</Text>
          {points.map(({ icon, text }) => (
            <IconText key={text} icon={icon} iconColor="link">
              {text}
            </IconText>
          ))}
        </View>
      </ScrollView>
      <View style={[usePageContentStyle(), styles.actions]}>{children}</View>
    </Page>
  );
}

const styles = StyleSheet.create({
  text: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.sm,
  },
  actions: { gap: SPACING.xs, paddingHorizontal: SPACING.xl },
});
