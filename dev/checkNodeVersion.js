// Plain JavaScript, because an older Node cannot parse the TypeScript entry points.
const [major, minor] = process.versions.node.split('.').map(Number);

if (major < 24 || (major === 24 && minor < 3)) {
  console.error(`Node ${process.versions.node} is too old: install Node 24.3 or newer, then run npm ci again.`);
  process.exit(1);
}
