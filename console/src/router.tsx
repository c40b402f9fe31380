import { createBrowserRouter, Navigate, type RouteObject } from 'react-router';
import { NotFoundPage, RouteErrorPage } from './components/layout/ErrorPages';
import { createLazyComponent } from './createLazyComponent';
import { RequireSession } from './session/RequireSession';
import { restoreSession } from './session/sessionLifecycle';
import { RequireAdmin, StartRedirect } from './session/routeGuards';

// A route's `lazy` loads as soon as the URL matches, which would add the page to the download of
// the sign-in form that is shown in its place. Routes that need a session use `createLazyComponent`.

const dossierTabRoutes: RouteObject[] = [
  {
    index: true,
    Component: createLazyComponent(
      async () => (await import('./pages/appointments/AppointmentsTab')).AppointmentsTab,
    ),
  },
  {
    path: 'scans',
    Component: createLazyComponent(async () => (await import('./pages/scans/ScansTab')).ScansTab),
  },
  {
    path: 'documents',
    Component: createLazyComponent(
      async () => (await import('./pages/documents/DocumentsTab')).DocumentsTab,
    ),
  },
  {
    path: 'access-log',
    Component: createLazyComponent(
      async () => (await import('./pages/accessLog/DossierAccessLogTab')).DossierAccessLogTab,
    ),
  },
];

const adminRoutes: RouteObject[] = [
  {
    path: 'profile',
    Component: createLazyComponent(
      async () => (await import('./pages/practice/PracticeProfilePage')).PracticeProfilePage,
    ),
  },
  {
    path: 'staff',
    Component: createLazyComponent(
      async () => (await import('./pages/practice/StaffPage')).StaffPage,
    ),
  },
  {
    path: 'access-log',
    Component: createLazyComponent(
      async () => (await import('./pages/accessLog/AccessLogPage')).AccessLogPage,
    ),
  },
];

const practiceRoutes: RouteObject[] = [
  { index: true, element: <Navigate to="agenda" replace /> },
  {
    path: 'agenda',
    Component: createLazyComponent(
      async () => (await import('./pages/agenda/AgendaPage')).AgendaPage,
    ),
  },
  {
    path: 'clients',
    Component: createLazyComponent(
      async () => (await import('./pages/clients/ClientsPage')).ClientsPage,
    ),
  },
  {
    path: 'clients/:dossierId',
    Component: createLazyComponent(
      async () => (await import('./pages/dossier/DossierPage')).DossierPage,
    ),
    children: dossierTabRoutes,
  },
  {
    path: 'account',
    Component: createLazyComponent(
      async () => (await import('./pages/account/StaffAccountPage')).StaffAccountPage,
    ),
  },
  { Component: RequireAdmin, children: adminRoutes },
];

const signedInRoutes: RouteObject[] = [
  { index: true, Component: StartRedirect },
  {
    path: 'account',
    Component: createLazyComponent(
      async () => (await import('./pages/account/ClientAccountPage')).ClientAccountPage,
    ),
  },
  {
    path: 'practices/:practiceId',
    Component: createLazyComponent(async () => (await import('./components/layout/Shell')).Shell),
    children: practiceRoutes,
  },
];

const publicRoutes: RouteObject[] = [
  {
    path: 'forgot-password',
    lazy: {
      Component: async () => (await import('./pages/auth/ForgotPasswordPage')).ForgotPasswordPage,
    },
  },
  {
    path: 'join',
    lazy: { Component: async () => (await import('./pages/join/JoinPage')).JoinPage },
  },
  { path: '*', Component: NotFoundPage },
];

export const router = createBrowserRouter(
  [
    {
      loader: restoreSession,
      shouldRevalidate: () => false,
      HydrateFallback: () => null,
      ErrorBoundary: RouteErrorPage,
      children: [{ Component: RequireSession, children: signedInRoutes }, ...publicRoutes],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
