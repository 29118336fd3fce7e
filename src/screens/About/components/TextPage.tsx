import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { Page, PageScrollView } from '../../../components/Page';
import { PageHeader } from '../../../components/PageHeader';
import { Text } from '../../../components/Text';

interface Props {
  title: string;
  sections: { title: string; paragraphs: string[] }[];
  onBack(): void;
}

export function TextPage({ title, sections, onBack }: Props): ReactNode {
  return (
    <Page>
      <PageHeader title={title} onBack={onBack} />
      <PageScrollView>
        {sections.map((section, index) => (
          <Card key={section.title} title={section.title} isHero={index === 0}>
            {section.paragraphs.map((paragraph) => (
              <Text key={paragraph} selectable>
                {paragraph}
              </Text>
            ))}
          </Card>
        ))}
      </PageScrollView>
    </Page>
  );
}
