/** The operations on a whole library that tests and benchmarks call without the screens. */
export { createBackup } from '../../Frontend/services/storage/backup/createBackup';
export { previewRestore, restoreBackup } from '../../Frontend/services/storage/backup/restoreBackup';
export { clearAllData } from '../../Frontend/services/storage/clearAllData';
export { seedLibrary } from './seedLibrary';
export { readLibrary, storeSampleLibrary } from './sampleLibrary';
