// Importing the worker makes PDF.js run it on the main thread.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { useEffect, useEffectEvent, useRef, type UIEvent } from 'react';
import { View } from 'react-native';

import type { PdfViewProps } from '../../src/gateways/Gateways';

const RENDER_SCALE = 2;

async function renderPages(uri: string): Promise<HTMLCanvasElement[]> {
  const pdf = await getDocument({ url: uri }).promise;
  const canvases = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: RENDER_SCALE });
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    canvas.style.cssText = 'display: block; width: 100%; margin-bottom: 10px';
    await page.render({ canvas, viewport }).promise;
    canvases.push(canvas);
  }
  return canvases;
}

/** Stands in for react-native-pdf with pages that PDF.js draws. */
export function CanvasPdfView(props: PdfViewProps) {
  const { uri, accessibilityLabel, style, onPageChange, onError } = props;
  const scrollerRef = useRef<HTMLDivElement>(null);

  const showPages = useEffectEvent((canvases: HTMLCanvasElement[]) => {
    scrollerRef.current?.replaceChildren(...canvases);
    onPageChange(1, canvases.length);
  });
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    renderPages(uri).then(
      (canvases) => showPages(canvases),
      () => reportError(),
    );
  }, [uri]);

  function handleScroll({ currentTarget: scroller }: UIEvent): void {
    const pageCount = scroller.childElementCount;
    const position = (scroller.scrollTop + scroller.clientHeight / 2) / scroller.scrollHeight;
    onPageChange(Math.ceil(position * pageCount), pageCount);
  }

  return (
    <View role="document" aria-label={accessibilityLabel} style={style}>
      <div
        ref={scrollerRef}
        dir="ltr"
        onScroll={handleScroll}
        style={{ position: 'absolute', inset: 0, overflowY: 'auto' }}
      />
    </View>
  );
}
