import type { PropsWithChildren, ReactNode } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslations } from '../../hooks/useTranslations';
import type { Tone } from '../../theme/tones';
import { IconTile, MessageView, ScreenHeader, ScrollScreen, type IconName } from '../ui';

interface BackupStepProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  footer: ReactNode;
  /** Returns to the overview. */
  onClose: () => void;
}

/** The layout of each step that follows the overview of the backup screen. */
export function BackupStep({
  icon,
  tone,
  title,
  message,
  footer,
  onClose,
  children,
}: PropsWithChildren<BackupStepProps>) {
  const t = useTranslations();
  useAnnouncement(`${title}. ${message}`);
  return (
    <ScrollScreen
      header={<ScreenHeader title={t.backup.title} leading="close" onLeadingPress={onClose} />}
      footer={footer}
    >
      <MessageView
        graphic={<IconTile icon={icon} tone={tone} size={72} />}
        title={title}
        message={message}
      >
        {children}
      </MessageView>
    </ScrollScreen>
  );
}
