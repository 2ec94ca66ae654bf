export { DraftsScreen as default } from '../../features/review/drafts-screen';
