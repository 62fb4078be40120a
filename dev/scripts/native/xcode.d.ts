declare module 'xcode' {
  /** A reference to another object of the project. */
  export type ObjectReference = { value: string };

  export type ProjectObject = {
    isa: string;
    path?: string;
    sourceTree?: string;
    mainGroup?: string;
    fileRef?: string;
    children?: ObjectReference[];
    files?: ObjectReference[];
    buildSettings?: Record<string, string | undefined>;
  };

  /** A section holds objects by ID, and each object's comment as a string. */
  type ProjectSection = Record<string, ProjectObject | string>;

  export function project(filePath: string): {
    parseSync(): {
      hash: { project: { rootObject: string; objects: Record<string, ProjectSection> } };
    };
  };
}
