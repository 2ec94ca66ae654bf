import type { KeywordList } from './keyword-list';

/**
 * Subjects for which users commonly create a category. Each lists the names that such a category may have, together
 * with the shop types and words that indicate it.
 */
export const CATEGORY_TOPICS: Record<string, KeywordList> = {
  fuel: `fuel, petrol, gasoline, gas station, diesel, unleaded, benzin*, tanken, *tankstelle, kraftstoff, carburant*,
    gazole, gasolin*, combustible, combustível, brandstof, paliwo, бензин, ガソリン, 加油, 주유`,
  parking:
    'parking, car park, parken, parkhaus, stationnement, aparcamiento, estacion*, parcheggio, parkeren, 駐車, 停车',
  car: 'car, vehicle, auto, voiture, coche, fuel, parking, car wash, car repair, car parts, tyres, tires, charging station',
  taxi: 'taxi, taxis, cab, rideshare, uber, lyft, cabify, такси, タクシー',
  publicTransport: 'public transport, transit, train, trains, railway, tram, bus, öpnv, bahn',
  lodging: 'hotel*, motel, hostel, lodging, accommodation, airbnb, unterkunft, hébergement, alojamiento, ホテル, 酒店',
  flights: 'flight*, airfare, airline*, airways, flug, flüge, vuelo*',
  coffee: 'coffee, cafe, cafes, kaffee, caffè, koffie, кофе, カフェ, 咖啡, 커피',
  alcohol: 'alcohol, liquor*, wine shop, pub, pubs, brewery, alkohol',
  clothing: 'clothes, clothing, apparel, fashion, shoes, kleidung, vêtements, ropa, roupas, abbigliamento, одежда',
  electronics: 'electronics, computer, computers, gadgets, equipment, elektronik, électronique, electrónica',
  books: 'books, bookstore, bookshop, bücher, buchhandlung, livres, librairie, libros, librería, livraria, книги, 書店',
  homeImprovement: 'home improvement, diy, doityourself, hardware, tools, materials, baumarkt, bricolage, ferretería',
  furniture: 'furniture, furnishings, möbel, meubles, muebles, мебель',
  pets: 'pet, pets, vet, veterinar*, dog food, cat food, haustier*, tierarzt, animaux, mascota*, ペット, 宠物',
  children: 'kids, children, childcare, daycare, baby, baby goods, toys, kindergarten, enfants, niños',
  beauty: `beauty, personal care, cosmetics, perfumery, hairdresser, haircut, barber*, salon, friseur, coiffeur,
    peluquería`,
  fitness: 'fitness*, gym, sport, sports, yoga, pilates, gimnasio, palestra',
  pharmacy: 'pharmac*, medicine*, medication*, *apotheke, farmacia, apotek*, аптека',
  postage: 'postage, post office, shipping, courier, stamps, usps, fedex, dhl, versand, correos',
  telecom: 'phone bill, mobile plan, internet, broadband, telecom*',
  gifts: 'gifts, gift shop, florist, geschenke, cadeaux, regalos',
  donations: 'donation*, charity, spende*',
  advertising: 'advertising, marketing, ads, adwords, werbung, publicité, publicidad',
  subscriptions: 'subscription*, streaming, netflix, spotify, abos, abonnement*, suscripci*',
};
