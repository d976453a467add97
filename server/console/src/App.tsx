import type { ReactElement } from "react";
import { Navigate, Route, Routes } from "react-router";
import { useSession } from "./api/session";
import { ErrorState } from "./components/States";
import { sections } from "./pages";
import { SignInPage } from "./pages/SignInPage";
import { Sidebar } from "./Sidebar";

export function App(): ReactElement | null {
  const session = useSession();
  if (session.data === null) return <SignInPage />;
  if (session.data === undefined) {
    return session.error && <ErrorState error={session.error} onRetry={session.refetch} />;
  }

  return (
    <div className="shell">
      <a className="skip-link" href="#main">
        Skip to content
      </a>
      <Sidebar staff={session.data} />
      <main id="main" tabIndex={-1}>
        <Routes>
          {sections.map(({ path, Page }) => (
            <Route key={path} path={path} element={<Page />} />
          ))}
          <Route path="*" element={<Navigate to="/claims" replace />} />
        </Routes>
      </main>
    </div>
  );
}
