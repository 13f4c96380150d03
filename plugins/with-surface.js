/** Bundles the built surface (public/surface) with the phone apps, at every native build. */
const { withAppBuildGradle, withXcodeProject } = require('expo/config-plugins');

const PHASE = 'Bundle the reading surface';

const withSurfaceOnIos = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    const { uuid } = project.getFirstTarget();
    if (!project.buildPhaseObject('PBXShellScriptBuildPhase', PHASE, uuid)) {
      project.addBuildPhase([], 'PBXShellScriptBuildPhase', PHASE, uuid, {
        shellPath: '/bin/sh',
        shellScript:
          'rsync -a --delete "$SRCROOT/../public/surface/" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/surface/"',
      });
    }
    return mod;
  });

const GRADLE = `
// ${PHASE}
def bundleSurface = tasks.register("bundleSurface", Sync) {
    from "$rootDir/../public/surface"
    into "$projectDir/src/main/assets/surface"
}
tasks.named("preBuild") { dependsOn bundleSurface }
`;

const withSurfaceOnAndroid = (config) =>
  withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(PHASE)) mod.modResults.contents += GRADLE;
    return mod;
  });

module.exports = (config) => withSurfaceOnAndroid(withSurfaceOnIos(config));
