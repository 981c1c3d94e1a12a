import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDependencies } from '../../contexts/DependenciesContext';
import { useTranslations } from '../../hooks/useTranslations';
import { logHandledError } from '../../services/logHandledError';
import { fixedColors } from '../../theme/colors';
import { IconButton, Notice, Text } from '../ui';

const LETTER_ASPECT_RATIO = 8.5 / 11;

interface PdfPagesProps {
  uri: string;
  accessibilityLabel: string;
  onZoomChange: (isZoomed: boolean) => void;
}

export function PdfPages({ uri, accessibilityLabel, onZoomChange }: PdfPagesProps) {
  const t = useTranslations();
  const { PdfView } = useDependencies();
  const [pageIndex, setPageIndex] = useState(0);
  const [pageCount, setPageCount] = useState(1);
  const [hasFailed, setHasFailed] = useState(false);

  const handleError = useCallback((error: unknown) => {
    logHandledError(error);
    setHasFailed(true);
  }, []);

  if (hasFailed)
    return (
      <Notice tone="warning" icon="eye-off-outline" isAlert message={t.preview.displayFailed} />
    );

  const pageNumber = t.preview.pageNumber(pageIndex + 1, pageCount);
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={`${accessibilityLabel}, ${pageNumber}`}
        style={styles.page}
      >
        <PdfView
          uri={uri}
          pageIndex={pageIndex}
          onLoad={setPageCount}
          onZoomChange={onZoomChange}
          onError={handleError}
        />
      </View>
      <View style={styles.pager}>
        {pageCount > 1 && (
          <IconButton
            icon="chevron-back"
            accessibilityLabel={t.preview.previousPage}
            isDisabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
        )}
        <Text
          variant="caption"
          color="hint"
          align="center"
          style={styles.pageNumber}
        >{`${pageNumber} · ${t.preview.zoomHint}`}</Text>
        {pageCount > 1 && (
          <IconButton
            icon="chevron-forward"
            accessibilityLabel={t.preview.nextPage}
            isDisabled={pageIndex === pageCount - 1}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  page: {
    width: '100%',
    aspectRatio: LETTER_ASPECT_RATIO,
    backgroundColor: fixedColors.paper,
    boxShadow: '0 2px 12px rgba(10, 11, 20, 0.2)',
  },
  pager: { flexDirection: 'row', alignItems: 'center' },
  pageNumber: { flex: 1 },
});
