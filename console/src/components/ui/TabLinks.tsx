import { NavLink } from 'react-router';

interface TabLinksProps {
  label: string;
  tabs: { to: string; label: string; count?: number }[];
}

/** Tabs whose panels are child routes. */
export function TabLinks({ label, tabs }: TabLinksProps) {
  return (
    <nav aria-label={label} className="flex gap-7 border-b">
      {tabs.map((tab) => (
        <NavLink
          key={tab.to}
          to={tab.to}
          end
          className="-mb-px flex h-11 items-center border-b-2 border-transparent font-medium whitespace-nowrap text-muted hover:text-foreground aria-[current=page]:border-primary aria-[current=page]:text-primary"
        >
          {tab.label} {tab.count}
        </NavLink>
      ))}
    </nav>
  );
}
