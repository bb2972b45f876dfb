const DEVICE_LIBRARIES = [
  '@react-native-documents/picker',
  'expo-file-system',
  'expo-haptics',
  'expo-keep-awake',
  'expo-sharing',
  'expo-sqlite',
  'react-native-audio-api',
  'react-native-get-random-values',
];

/** Each directory of src/, and the others that it may import. */
const ALLOWED_LAYERS = {
  domain: [],
  audio: ['domain'],
  services: ['domain'],
  storage: ['services', 'audio', 'domain'],
  engine: ['storage', 'services', 'audio', 'domain'],
  ui: ['engine', 'services', 'audio', 'domain'],
  native: ['services', 'audio', 'domain'],
};

const layerRules = Object.entries(ALLOWED_LAYERS).map(([layer, allowedLayers]) => ({
  name: `${layer}-imports`,
  severity: 'error',
  from: { path: `^src/${layer}/` },
  to: { path: '^src/', pathNot: `^src/(${[layer, ...allowedLayers].join('|')})/` },
}));

module.exports = {
  forbidden: [
    ...layerRules,
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'device-libraries-only-in-native',
      severity: 'error',
      from: { path: '^src/', pathNot: '^src/native/' },
      to: { path: ['^src/native/', `node_modules/(${DEVICE_LIBRARIES.join('|')})/`] },
    },
    {
      name: 'no-development-code-in-the-app',
      severity: 'error',
      from: { path: ['^src/', '^index.tsx$'] },
      to: { path: '^(dev|test|e2e|bench)/' },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: ['\\.test\\.tsx?$', '^dev/dist/'] },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
