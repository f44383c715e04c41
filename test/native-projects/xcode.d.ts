/** The package ships no types; these cover what the tests read. */
declare module 'xcode' {
  type Section<T> = Record<string, T | string>;

  interface ProjectObjects {
    PBXFileReference: Section<{ path: string }>;
    PBXResourcesBuildPhase: Section<{ files: { comment: string }[] }>;
    XCBuildConfiguration: Section<{ buildSettings: Partial<Record<string, string>> }>;
  }

  export function project(projectPath: string): {
    parseSync(): { hash: { project: { objects: ProjectObjects } } };
  };
}
