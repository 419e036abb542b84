import type { RouteObject } from 'react-router';

const projectTabRoutes: RouteObject[] = [
  {
    index: true,
    lazy: {
      Component: async () =>
        (await import('@console/pages/supervision/ProjectOverviewTab')).ProjectOverviewTab,
    },
  },
  {
    path: 'work',
    lazy: {
      Component: async () => (await import('@console/pages/projects/OpenWorkTab')).OpenWorkTab,
    },
  },
  {
    path: 'execution',
    lazy: {
      Component: async () => (await import('@console/pages/execution/ExecutionTab')).ExecutionTab,
    },
  },
  {
    path: 'schedules',
    lazy: {
      Component: async () => (await import('@console/pages/schedules/SchedulesTab')).SchedulesTab,
    },
  },
  {
    path: 'equipment',
    lazy: {
      Component: async () => (await import('@console/pages/equipment/EquipmentTab')).EquipmentTab,
    },
  },
  {
    path: 'documents',
    lazy: {
      Component: async () => (await import('@console/pages/documents/DocumentsTab')).DocumentsTab,
    },
  },
  {
    path: 'settings',
    lazy: {
      Component: async () =>
        (await import('@console/pages/projects/ProjectSettingsTab')).ProjectSettingsTab,
    },
  },
];

export const administrationRoutes: RouteObject[] = [
  {
    path: 'projects',
    lazy: {
      Component: async () => (await import('@console/pages/projects/ProjectsPage')).ProjectsPage,
    },
  },
  {
    path: 'projects/:projectId',
    lazy: {
      Component: async () => (await import('@console/pages/projects/ProjectLayout')).ProjectLayout,
    },
    children: projectTabRoutes,
  },
  {
    path: 'users',
    lazy: { Component: async () => (await import('@console/pages/users/UsersLayout')).UsersLayout },
    children: [
      {
        index: true,
        lazy: { Component: async () => (await import('@console/pages/users/PeopleTab')).PeopleTab },
      },
      {
        path: 'groups',
        lazy: { Component: async () => (await import('@console/pages/users/GroupsTab')).GroupsTab },
      },
    ],
  },
  {
    path: 'studio',
    lazy: { Component: async () => (await import('@console/pages/studio/StudioPage')).StudioPage },
  },
  {
    path: 'audit',
    lazy: { Component: async () => (await import('@console/pages/audit/AuditPage')).AuditPage },
  },
];
