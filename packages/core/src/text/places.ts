export const places = {
  title: "Road services",
  filters: { all: "All", fuel: "Fuel", repair: "Repair", tyres: "Tyres", parking: "Parking" },
  kinds: { fuel: "Fuel station", repair: "Truck repair", tyres: "Tyre service", parking: "Parking" },
};
