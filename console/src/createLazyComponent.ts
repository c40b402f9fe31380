import { lazy, type ComponentType } from 'react';

/** `React.lazy` for a named export. The module loads when the component first renders. */
export function createLazyComponent<Props>(loadComponent: () => Promise<ComponentType<Props>>) {
  return lazy(async () => ({ default: await loadComponent() }));
}
