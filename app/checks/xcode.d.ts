declare module 'xcode' {
  export interface ProjectObject {
    path?: string;
    sourceTree?: string;
    fileRef?: string;
    files?: { value: string }[];
    buildSettings?: { INFOPLIST_FILE?: string };
  }

  /** Objects by kind and id. A key that ends in `_comment` holds a string. */
  type Objects = Record<string, Record<string, ProjectObject | string>>;

  export function project(file: string): {
    parseSync(): { hash: { project: { objects: Objects } } };
  };
}
