export type IllustrationName =
  'welcome' | 'empty-state' | 'empty-scans' | 'empty-documents' | 'error';

function getImageUrl(name: string): string {
  return new URL(`../../assets/${name}.webp`, import.meta.url).href;
}

/** A decorative picture with a variant for the dark theme. */
export function Illustration({ name, className }: { name: IllustrationName; className: string }) {
  return (
    <picture className="shrink-0">
      <source media="(prefers-color-scheme: dark)" srcSet={getImageUrl(`${name}-dark`)} />
      <img src={getImageUrl(name)} alt="" className={className} />
    </picture>
  );
}
