export const chatDelivery = {};
