export { PasskeyOfferScreen as default } from '../../features/passkeys/passkey-offer-screen';
