// Each list runs from the top down. A layer imports from itself and from the layers below it.
const serverLayers = [
  'cli',
  'server.ts|housekeeping.ts',
  'demo|office',
  'import|reports',
  'personnel',
  'applications|leave-account|service-book|changes|accounts',
];
const appLayers = ['Root.tsx', 'navigation', 'screens|office', 'components', 'store', 'services|printing'];

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

/** Whatever is not listed is plumbing, which lies below every layer. */
function noUpwardImports(root, layers) {
  const within = (names) => `^${root}/(${names.join('|')})(/|$)`;
  return layers.map((layer, depth) =>
    forbid(
      'no-upward-import',
      { path: `^${root}/`, pathNot: within(layers.slice(0, depth + 1)) },
      { path: within([layer]) },
    ),
  );
}

const packages = (names) => `node_modules/(${names.join('|')})/`;

export default {
  forbidden: [
    forbid('no-cycle', {}, { circular: true }),
    ...noUpwardImports('server/src', serverLayers),
    ...noUpwardImports('app/src', appLayers),
    // `import.ts` hands the rows of files to `personnel`, and nothing else there knows of a database.
    forbid(
      'import-only-reads-files',
      { path: '^server/src/import/', pathNot: '/import\\.ts$' },
      { path: '^server/src/(database/|personnel/(change-records|load|stage|.*/plan))' },
    ),
    // The desk gives rows and gets a report. How they are checked and stored is not its business.
    forbid(
      'office-keeps-no-rule-of-a-record',
      { path: '^server/src/office/' },
      {
        path: '^server/src/personnel/(stage|encode|merge|kinds|columns|.*/(plan|columns))',
        dependencyTypesNot: ['type-only'],
      },
    ),
    forbid(
      'core-is-pure',
      { path: '^core/' },
      { pathNot: ['^core/', packages(['zod', 'date-fns', '@date-fns'])] },
    ),
    forbid('server-shares-only-core', { path: '^server/' }, { path: '^(app|stand-in)/' }),
    forbid('app-shares-only-core', { path: '^app/' }, { path: '^(server|stand-in)/' }),
    forbid(
      'desk-loads-only-through-its-entry',
      { path: '^app/', pathNot: '/office[/.]' },
      {
        path: '^app/src/(|store/|services/)office[/.]',
        pathNot: '/office/entry\\.',
        dependencyTypesNot: ['type-only'],
      },
    ),
    forbid(
      'screens-call-through-the-store',
      { path: '^app/src/(navigation|screens|office|components)/', pathNot: '^app/src/office/.*calls[.]ts' },
      { path: '^app/src/services/(?!device/|failure)', dependencyTypesNot: ['type-only'] },
    ),
    forbid(
      'device-and-network-stay-in-services',
      { path: '^app/src/(?!services/)' },
      {
        path: packages([
          'axios',
          '@react-native-async-storage',
          'expo-secure-store',
          'expo-notifications',
          '@react-native-community/netinfo',
        ]),
      },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
