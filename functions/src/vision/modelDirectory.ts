import path from 'node:path';

/** Returns the path of a file in the directory that the MODEL_DIRECTORY setting names. */
export function getModelPath(fileName: string): string {
  return path.resolve(process.env.MODEL_DIRECTORY ?? 'models', fileName);
}
