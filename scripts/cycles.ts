import path from 'node:path/posix';
import { preProcessFile } from 'typescript';

/** A file and its web twin are one module. */
const moduleOf = (file: string): string => file.replace(/(\.web)?\.tsx?$/, '');

function importedBy(file: string, source: string): string[] {
  return preProcessFile(source).importedFiles.map(({ fileName }) =>
    fileName.startsWith('.')
      ? path.join(path.dirname(file), fileName)
      : fileName.replace(/^@\//, 'src/').replace(/^@test\//, 'test/'),
  );
}

/** Of the deepest folder that holds both modules, the file or folder that holds `module`. */
function branchOf(module: string, other: string): string {
  let end = module.indexOf('/') + 1;
  while (end > 0 && other.startsWith(module.slice(0, end))) end = module.indexOf('/', end) + 1;
  return end > 0 ? module.slice(0, end) : module;
}

/**
 * Describes the cycles among the files and folders of any one folder, given each file's text by
 * its path. An import of types counts like any other.
 */
export function findCycles(sources: Record<string, string>): string[] {
  const modules = new Set(Object.keys(sources).map(moduleOf));
  /** From one branch to another, with an import that leads there. */
  const edges = new Map<string, Map<string, string>>();
  for (const [file, source] of Object.entries(sources)) {
    const from = moduleOf(file);
    for (const to of importedBy(file, source)) {
      if (to === from || !modules.has(to)) continue;
      const targets = edges.get(branchOf(from, to)) ?? new Map<string, string>();
      edges.set(branchOf(from, to), targets.set(branchOf(to, from), `${file} imports ${to}`));
    }
  }

  const cycles: string[] = [];
  const seen = new Set<string>();
  function visit(branch: string, trail: string[]): void {
    if (trail.includes(branch)) {
      const loop = [...trail.slice(trail.indexOf(branch)), branch];
      const imports = loop.slice(1).map((to, at) => `\n  ${edges.get(loop[at]!)!.get(to)}`);
      cycles.push(`Cycle: ${loop.join(' → ')}${imports.join('')}`);
    } else if (!seen.has(branch)) {
      seen.add(branch);
      for (const next of edges.get(branch)?.keys() ?? []) visit(next, [...trail, branch]);
    }
  }
  for (const branch of edges.keys()) visit(branch, []);
  return cycles;
}
