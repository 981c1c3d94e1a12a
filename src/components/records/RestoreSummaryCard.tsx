import { Fragment } from 'react';
import { Divider } from 'react-native-paper';

import type { RestoreSummary } from '../../domain/backup/planRestore';
import { formatInteger } from '../../domain/text';
import { useTranslations } from '../../hooks/useTranslations';
import { Card, DetailRow } from '../ui';

const COUNT_KEYS = ['addedCount', 'updatedCount', 'keptCount'] as const;

export function RestoreSummaryCard({ summary }: { summary: RestoreSummary }) {
  const t = useTranslations();
  const rows = COUNT_KEYS.filter((key) => key === 'addedCount' || summary[key] > 0).map((key) => ({
    label: t.backup[key],
    value: formatInteger(summary[key]),
  }));
  if (summary.addsProfile) {
    rows.push({ label: t.settings.profile, value: t.backup.profileIncluded });
  }
  return (
    <Card>
      {rows.map((row, index) => (
        <Fragment key={row.label}>
          {index > 0 && <Divider bold />}
          <DetailRow {...row} />
        </Fragment>
      ))}
    </Card>
  );
}
