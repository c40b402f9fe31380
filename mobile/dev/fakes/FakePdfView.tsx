import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import type { PdfViewProps } from '../../src/gateways/Gateways';

/** Draws nothing, and reports a document of two pages. */
export function FakePdfView({ uri, accessibilityLabel, style, onPageChange }: PdfViewProps) {
  const reportLoad = useEffectEvent(() => onPageChange(1, 2));
  useEffect(() => reportLoad(), [uri]);
  return <View accessible accessibilityLabel={accessibilityLabel} style={style} />;
}
