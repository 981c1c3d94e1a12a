import { useState } from 'react';

import { usePreferences } from '../../contexts/PreferencesContext';
import { useAction } from '../../hooks/useAction';
import { useTranslations } from '../../hooks/useTranslations';
import type { Preferences } from '../../services/preferences';
import { ChoiceSheet, ListRow, Notice, type IconName } from '../ui';

interface PreferenceRowProps<Key extends keyof Preferences> {
  preferenceKey: Key;
  icon: IconName;
  title: string;
  values: readonly Preferences[Key][];
  labels: Record<Preferences[Key], string>;
  note?: string;
}

export function PreferenceRow<Key extends keyof Preferences>({
  preferenceKey,
  icon,
  title,
  values,
  labels,
  note,
}: PreferenceRowProps<Key>) {
  const t = useTranslations();
  const { preferences, updatePreferences } = usePreferences();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const value = preferences[preferenceKey];
  const updateAction = useAction(
    (newValue: Preferences[Key]) => updatePreferences({ [preferenceKey]: newValue }),
    t.errors.saveFailed,
  );

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={labels[value]}
        hasChevron
        onPress={() => setIsSheetVisible(true)}
      />
      <ChoiceSheet
        isVisible={isSheetVisible}
        title={title}
        value={value}
        values={values}
        labels={labels}
        onChange={updateAction.start}
        onDismiss={() => setIsSheetVisible(false)}
      >
        {note !== undefined && (
          <Notice tone="neutral" icon="document-text-outline" message={note} />
        )}
      </ChoiceSheet>
    </>
  );
}
