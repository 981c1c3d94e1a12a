import { StyleSheet, View } from 'react-native';

import { isBuyerRole } from '../../domain/deal/party';
import { getSigningState, type SigningState } from '../../domain/deal/signingState';
import type { PartyRole } from '../../domain/deal/types';
import { useTranslations } from '../../hooks/useTranslations';
import { formatSignerName } from '../../i18n/formatDeal';
import { spacing } from '../../theme/spacing';
import type { Tone } from '../../theme/tones';
import { ScrollAnchor } from '../editor/ScrollAnchor';
import { Button, Card, Notice, SectionHeader, Tag, Text } from '../ui';
import { PadPanel } from './PadPanel';
import { SellerPanel } from './SellerPanel';
import { StoredSignatureThumbnail } from './SignatureThumbnail';
import type { SigningPanelProps } from './signingPanelProps';

const STATE_TONES: Record<SigningState, Tone> = {
  unsigned: 'neutral',
  signed: 'success',
  outdated: 'warning',
};

interface SigningCardProps extends Omit<SigningPanelProps, 'party'> {
  role: PartyRole;
  isOpen: boolean;
  /** Whether Create PDF was refused for lack of this signature. */
  isRequested: boolean;
  onOpen: () => void;
}

/** Renders nothing when the deal has no party in `role`. */
export function SigningCard({
  role,
  isOpen,
  isRequested,
  onOpen,
  ...panelProps
}: SigningCardProps) {
  const t = useTranslations();
  const { deal } = panelProps;
  const party = deal.parties[role];
  if (!party) return null;

  const roleName = t.deal.roles[role];
  const signature = deal.signatures[role];
  const signingState = getSigningState(deal, role);
  const openLabel = signature ? t.signing.signAgain : t.signing.signNow;
  const Panel = isBuyerRole(role) ? PadPanel : SellerPanel;

  return (
    <ScrollAnchor name={`signature.${role}`}>
      <Card style={styles.card}>
        <SectionHeader title={roleName}>
          <Tag label={t.signing.states[signingState]} tone={STATE_TONES[signingState]} />
        </SectionHeader>
        {isOpen ? (
          <View style={styles.panel}>
            {isRequested && !signature && (
              <Notice
                tone="error"
                icon="alert-circle"
                message={t.signing.signatureRequired(roleName)}
              />
            )}
            <Panel party={party} {...panelProps} />
          </View>
        ) : (
          <View style={styles.summary}>
            <View style={styles.signer}>
              <Text variant="detail" color="onSurfaceVariant">
                {formatSignerName(t, party)}
              </Text>
              {signature && <StoredSignatureThumbnail role={role} signature={signature} />}
            </View>
            <Button
              label={openLabel}
              accessibilityLabel={`${openLabel}, ${roleName}`}
              variant="text"
              isCompact
              onPress={onOpen}
              style={styles.openButton}
            />
          </View>
        )}
      </Card>
    </ScrollAnchor>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  panel: { gap: spacing.md, paddingTop: spacing.xs },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  signer: { flexShrink: 1, alignSelf: 'flex-start', gap: spacing.sm },
  openButton: { marginLeft: 'auto', marginRight: -spacing.sm, marginBottom: -spacing.md },
});
