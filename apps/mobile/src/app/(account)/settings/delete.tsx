export { DeletionScreen as default } from '../../../features/settings/deletion-screen';
