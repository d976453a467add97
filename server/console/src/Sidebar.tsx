import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { LogOut } from "react-feather";
import { NavLink } from "react-router";
import type { Schemas } from "./api/client";
import { useSignOut } from "./api/session";
import { Brand } from "./components/Brand";
import { sections } from "./pages";
import type { Section } from "./pages/section";

const COUNT_REFRESH_INTERVAL_MS = 10_000;
const MAX_SHOWN_COUNT = 99;

function SectionLink({ section }: { section: Section }): ReactElement {
  const { path, label, icon: Icon, fetchCount } = section;
  const { data: count = 0 } = useQuery({
    queryKey: ["sectionCount", path],
    queryFn: () => fetchCount?.() ?? 0,
    refetchInterval: COUNT_REFRESH_INTERVAL_MS,
  });
  return (
    <NavLink to={path}>
      <Icon size={18} aria-hidden />
      <span>{label}</span>
      {count > 0 && <span className="count">{count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}</span>}
    </NavLink>
  );
}

export function Sidebar({ staff }: { staff: Schemas["StaffProfile"] }): ReactElement {
  const signOut = useSignOut();
  return (
    <header className="sidebar">
      <Brand />
      <nav aria-label="Sections">
        {sections.map((section) => (
          <SectionLink key={section.path} section={section} />
        ))}
      </nav>
      <div className="staff">
        <div>
          <strong>{staff.name}</strong>
          <small>{staff.email}</small>
        </div>
        <button className="icon-button" aria-label="Sign out" title="Sign out" onClick={() => signOut.mutate()}>
          <LogOut size={18} aria-hidden />
        </button>
      </div>
    </header>
  );
}
