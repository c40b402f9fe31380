import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewProps } from '../Gateways';

const FIT_WIDTH = 0;
const MAX_SCALE = 5;

export function NativePdfView(props: PdfViewProps) {
  const { uri, accessibilityLabel, style, onPageChange, onError } = props;
  const source = useMemo(() => ({ uri }), [uri]);
  return (
    // Not `accessible`: that would hide the document's text from VoiceOver.
    <View accessibilityLabel={accessibilityLabel} style={style}>
      <Pdf
        source={source}
        fitPolicy={FIT_WIDTH}
        maxScale={MAX_SCALE}
        trustAllCerts={false}
        onLoadComplete={(pageCount) => onPageChange(1, pageCount)}
        onPageChanged={onPageChange}
        onError={() => onError()}
        style={styles.pdf}
      />
    </View>
  );
}

const styles = StyleSheet.create({ pdf: { flex: 1, backgroundColor: 'transparent' } });
