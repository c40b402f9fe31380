import aubergineDark from '../../../assets/illustrations/size-aubergine-dark.webp';
import aubergine from '../../../assets/illustrations/size-aubergine.webp';
import avocadoDark from '../../../assets/illustrations/size-avocado-dark.webp';
import avocado from '../../../assets/illustrations/size-avocado.webp';
import blueberryDark from '../../../assets/illustrations/size-blueberry-dark.webp';
import blueberry from '../../../assets/illustrations/size-blueberry.webp';
import budDark from '../../../assets/illustrations/size-bud-dark.webp';
import bud from '../../../assets/illustrations/size-bud.webp';
import cauliflowerDark from '../../../assets/illustrations/size-cauliflower-dark.webp';
import cauliflower from '../../../assets/illustrations/size-cauliflower.webp';
import cherryDark from '../../../assets/illustrations/size-cherry-dark.webp';
import cherry from '../../../assets/illustrations/size-cherry.webp';
import coconutDark from '../../../assets/illustrations/size-coconut-dark.webp';
import coconut from '../../../assets/illustrations/size-coconut.webp';
import figDark from '../../../assets/illustrations/size-fig-dark.webp';
import fig from '../../../assets/illustrations/size-fig.webp';
import lemonDark from '../../../assets/illustrations/size-lemon-dark.webp';
import lemon from '../../../assets/illustrations/size-lemon.webp';
import mangoDark from '../../../assets/illustrations/size-mango-dark.webp';
import mango from '../../../assets/illustrations/size-mango.webp';
import melonDark from '../../../assets/illustrations/size-melon-dark.webp';
import melon from '../../../assets/illustrations/size-melon.webp';
import peaDark from '../../../assets/illustrations/size-pea-dark.webp';
import pea from '../../../assets/illustrations/size-pea.webp';
import peachDark from '../../../assets/illustrations/size-peach-dark.webp';
import peach from '../../../assets/illustrations/size-peach.webp';
import pearDark from '../../../assets/illustrations/size-pear-dark.webp';
import pear from '../../../assets/illustrations/size-pear.webp';
import pineappleDark from '../../../assets/illustrations/size-pineapple-dark.webp';
import pineapple from '../../../assets/illustrations/size-pineapple.webp';
import plumDark from '../../../assets/illustrations/size-plum-dark.webp';
import plum from '../../../assets/illustrations/size-plum.webp';
import poppySeedDark from '../../../assets/illustrations/size-poppy-seed-dark.webp';
import poppySeed from '../../../assets/illustrations/size-poppy-seed.webp';
import pumpkinDark from '../../../assets/illustrations/size-pumpkin-dark.webp';
import pumpkin from '../../../assets/illustrations/size-pumpkin.webp';
import raspberryDark from '../../../assets/illustrations/size-raspberry-dark.webp';
import raspberry from '../../../assets/illustrations/size-raspberry.webp';
import strawberryDark from '../../../assets/illustrations/size-strawberry-dark.webp';
import strawberry from '../../../assets/illustrations/size-strawberry.webp';
import watermelonDark from '../../../assets/illustrations/size-watermelon-dark.webp';
import watermelon from '../../../assets/illustrations/size-watermelon.webp';
import type { ComparisonKey } from '../../content/comparisons';
import type { IllustrationSource } from '../../theme/illustrations';

export const COMPARISON_ILLUSTRATIONS: Record<ComparisonKey, IllustrationSource> = {
  bud: { light: bud, dark: budDark, aspectRatio: 1 },
  poppySeed: { light: poppySeed, dark: poppySeedDark, aspectRatio: 1 },
  pea: { light: pea, dark: peaDark, aspectRatio: 1 },
  blueberry: { light: blueberry, dark: blueberryDark, aspectRatio: 1 },
  raspberry: { light: raspberry, dark: raspberryDark, aspectRatio: 1 },
  cherry: { light: cherry, dark: cherryDark, aspectRatio: 1 },
  strawberry: { light: strawberry, dark: strawberryDark, aspectRatio: 1 },
  fig: { light: fig, dark: figDark, aspectRatio: 1 },
  plum: { light: plum, dark: plumDark, aspectRatio: 1 },
  lemon: { light: lemon, dark: lemonDark, aspectRatio: 1 },
  peach: { light: peach, dark: peachDark, aspectRatio: 1 },
  pear: { light: pear, dark: pearDark, aspectRatio: 1 },
  avocado: { light: avocado, dark: avocadoDark, aspectRatio: 1 },
  mango: { light: mango, dark: mangoDark, aspectRatio: 1 },
  aubergine: { light: aubergine, dark: aubergineDark, aspectRatio: 1 },
  coconut: { light: coconut, dark: coconutDark, aspectRatio: 1 },
  cauliflower: { light: cauliflower, dark: cauliflowerDark, aspectRatio: 1 },
  pineapple: { light: pineapple, dark: pineappleDark, aspectRatio: 1 },
  melon: { light: melon, dark: melonDark, aspectRatio: 1 },
  pumpkin: { light: pumpkin, dark: pumpkinDark, aspectRatio: 1 },
  watermelon: { light: watermelon, dark: watermelonDark, aspectRatio: 1 },
};
