import { LANGUAGES } from '@kiem/common/languages';
import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { getTextStyle, TEXT_VARIANTS } from '../../src/theme/typography';
import { createClientFixture, renderApp } from '../testing/renderApp';
import { getMaxFontScale } from './maxFontScale';

test.each(LANGUAGES)('in %s, the font size of a variant determines its limit', (language) => {
  const variants = Object.keys(TEXT_VARIANTS).filter((variant) => variant !== 'overline');

  const maxScales = variants.map((variant) =>
    getMaxFontScale(getTextStyle(variant, language).fontSize),
  );

  expect(maxScales).toEqual(variants.map((variant) => TEXT_VARIANTS[variant].maxScale));
});

test('each text on the home screen gets the limit that it has on a phone', async () => {
  await renderApp(createClientFixture());
  await screen.findByRole('button', { name: /^Appointments/ });
  const texts = screen.root.queryAll(({ props }) => Boolean(props.maxFontSizeMultiplier));

  const maxScales = texts.map(({ props }) =>
    getMaxFontScale(StyleSheet.flatten(props.style).fontSize, props.testID),
  );

  expect(maxScales).toEqual(texts.map(({ props }) => props.maxFontSizeMultiplier));
  expect(new Set(maxScales).size).toBeGreaterThan(3);
});
