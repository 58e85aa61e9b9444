/** What a new property starts with. Their names and units are in `locales/`, under these keys. */
export const USUAL_SUPPLIES = {
  toiletPaper: { unit: 'roll', perGuest: 1, alertThreshold: 4, forGuestsOnly: false },
  soap: { unit: 'piece', perGuest: 1, alertThreshold: 2, forGuestsOnly: false },
  shampoo: { unit: 'bottle', perGuest: 0.5, alertThreshold: 2, forGuestsOnly: true },
  coffee: { unit: 'capsule', perGuest: 2, alertThreshold: 10, forGuestsOnly: true },
  binBags: { unit: 'bag', perGuest: 1, alertThreshold: 5, forGuestsOnly: false },
  dishwasherTablets: { unit: 'piece', perGuest: 1, alertThreshold: 5, forGuestsOnly: false },
  kitchenRoll: { unit: 'roll', perGuest: 0.5, alertThreshold: 2, forGuestsOnly: false },
} as const;

export type UsualSupply = keyof typeof USUAL_SUPPLIES;
