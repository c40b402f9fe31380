// Plain JavaScript, so that an old Node can still run it.
const REQUIRED_MAJOR_VERSION = 24;

if (parseInt(process.versions.node, 10) < REQUIRED_MAJOR_VERSION) {
  console.error(`Kiem needs Node ${REQUIRED_MAJOR_VERSION} or later; this is ${process.version}.`);
  process.exit(1);
}
