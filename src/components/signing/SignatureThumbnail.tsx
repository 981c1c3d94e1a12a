import { Image, StyleSheet, View } from 'react-native';

import { useDependencies } from '../../contexts/DependenciesContext';
import type { PartyRole, Signature } from '../../domain/deal/types';
import { useColors } from '../../hooks/useColors';
import { useTranslations } from '../../hooks/useTranslations';
import { fixedColors } from '../../theme/colors';
import { radius } from '../../theme/spacing';
import { Text } from '../ui';

/** Shows a signature as the PDF prints it, on white in both themes. */
export function SignatureThumbnail({
  uri,
  signerName,
}: {
  uri: string | null;
  signerName: string;
}) {
  const t = useTranslations();
  const colors = useColors();
  return (
    <View style={[styles.frame, { borderColor: colors.outlineVariant }]}>
      {uri === null ? (
        <Text
          variant="caption"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.placeholder}
        >
          {t.signing.cropEmpty}
        </Text>
      ) : (
        <Image
          accessible
          accessibilityLabel={t.signing.signatureOf(signerName)}
          source={{ uri }}
          resizeMode="contain"
          style={styles.image}
        />
      )}
    </View>
  );
}

export function StoredSignatureThumbnail({
  role,
  signature,
}: {
  role: PartyRole;
  signature: Signature;
}) {
  const { fileStore } = useDependencies();
  return (
    <SignatureThumbnail
      uri={fileStore.getDocumentUri(signature.imagePath)}
      signerName={signature.signedTerms.parties[role]?.name ?? ''}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 140,
    height: 52,
    justifyContent: 'center',
    padding: 6,
    borderWidth: 1,
    borderRadius: radius.thumbnail,
    backgroundColor: fixedColors.paper,
  },
  image: { flex: 1 },
  placeholder: { color: fixedColors.paperHint },
});
