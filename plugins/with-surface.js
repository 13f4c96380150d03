/** Bundles the built surface, the dictionary and the catalogue with the phone apps. A release build fails without the catalogue. */
const { withAppBuildGradle, withXcodeProject } = require('expo/config-plugins');

const PHASE = 'Bundle the reading surface and the catalogue';
const NO_CATALOG = 'A release needs catalog.json. Run npm run catalog first.';

const XCODE_SCRIPT = [
  'set -e',
  'BUNDLE="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"',
  'rsync -a --delete "$SRCROOT/../public/surface/" "$BUNDLE/surface/"',
  'rsync -a --delete "$SRCROOT/../public/dictionary/" "$BUNDLE/dictionary/"',
  'if [ -f "$SRCROOT/../catalog.json" ]; then cp "$SRCROOT/../catalog.json" "$BUNDLE/"',
  `elif [ "$CONFIGURATION" = Release ]; then echo "error: ${NO_CATALOG}"; exit 1; fi`,
].join('; ');

const withSurfaceOnIos = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    const { uuid } = project.getFirstTarget();
    if (!project.buildPhaseObject('PBXShellScriptBuildPhase', PHASE, uuid)) {
      project.addBuildPhase([], 'PBXShellScriptBuildPhase', PHASE, uuid, {
        shellPath: '/bin/sh',
        shellScript: XCODE_SCRIPT,
      });
    }
    return mod;
  });

const GRADLE = `
// ${PHASE}
def bundleSurface = tasks.register("bundleSurface", Sync) {
    from("$rootDir/../public/surface") { into "surface" }
    from("$rootDir/../public/dictionary") { into "dictionary" }
    from "$rootDir/../catalog.json"
    into "$projectDir/src/bundled/assets"
}
android.sourceSets.main.assets.srcDir "$projectDir/src/bundled/assets"
tasks.matching { it.name == "preReleaseBuild" }.configureEach {
    def catalog = file("$rootDir/../catalog.json")
    doFirst { if (!catalog.exists()) throw new GradleException("${NO_CATALOG}") }
}
tasks.named("preBuild") { dependsOn bundleSurface }
`;

const withSurfaceOnAndroid = (config) =>
  withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(PHASE)) mod.modResults.contents += GRADLE;
    return mod;
  });

module.exports = (config) => withSurfaceOnAndroid(withSurfaceOnIos(config));
