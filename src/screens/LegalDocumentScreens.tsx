import { TextCard, type TextCardProps } from '../components/legal/TextCard';
import { ScreenHeader, ScrollScreen, Text } from '../components/ui';
import { useTranslations } from '../hooks/useTranslations';

interface LegalDocumentProps {
  title: string;
  summary: string;
  sections: Record<string, TextCardProps>;
}

function LegalDocument({ title, summary, sections }: LegalDocumentProps) {
  return (
    <ScrollScreen header={<ScreenHeader title={title} />}>
      <Text variant="headline">{summary}</Text>
      {Object.values(sections).map((section) => (
        <TextCard key={section.heading} {...section} />
      ))}
    </ScrollScreen>
  );
}

export function PrivacyScreen() {
  return <LegalDocument {...useTranslations().legal.privacy} />;
}

export function TermsScreen() {
  return <LegalDocument {...useTranslations().legal.terms} />;
}
