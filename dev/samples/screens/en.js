// Model-written. The people, shops, films and numbers are made up.
export default {
  recipes: `
    bar Recipes
    picture bread
    title Tandoor flatbread
    meta 1 hour 40 minutes · 4 servings
    heading Ingredients
    row Wheat flour | 500 g
    row Warm milk | 300 ml
    row Dry yeast | 2 tsp
    row Sesame seeds | 1 tbsp
    heading Method
    text Knead the dough and let it rise for an hour. Stamp the middle, brush with milk and bake in a hot oven until golden.`,
  products: `
    bar Kitchen and dining
    picture ceramics
    title Rishtan ceramic plate, 32 cm
    rating 4.9 · 214 reviews
    price $38.00
    chips In stock | Free delivery
    row Material | Glazed clay
    row Colour | Cobalt blue
    row Returns | 30 days
    text Painted by hand, so no two are alike. Dishwasher safe.
    button Add to cart`,
  places: `
    map
    title Registan Square
    rating 4.9 · 18,240 reviews
    meta Historical landmark · 1.2 km away
    chips Save | Call | Share
    row Address | Registan Street, Samarkand
    row Open now | Closes at 23:00
    text Three madrasahs around one square. Come at sunset for the lights.
    button Directions`,
  movies: `
    bar Now showing
    picture caravan
    title The Last Caravan
    meta 2025 · Adventure, Drama · 2 h 8 min
    rating 8.1 · 42,000 ratings
    text A young mapmaker joins her grandfather on his final journey across the Kyzylkum desert. A film about finding the way home.
    row Director | Laylo Karimova
    row Starring | Timur Aliev, Anna Reed
    button Watch trailer`,
  documents: `
    bar Electronic ticket
    tick
    banner Booking confirmed
    caption Show this ticket with your passport
    row Ticket number | 7741 2290 18
    row Passenger | Malika Yusupova
    row Train | Afrosiyob 762
    row From | Tashkent, 07:28
    row To | Samarkand, 09:41
    row Coach and seat | 4, 27
    total Total paid | 270,000 UZS
    button Download PDF`,
  quotes: `
    quote A river is made drop by drop, and a life day by day.
    caption Eastern proverb
    caption Quote of the day`,
  chats: `
    contact Emma | online
    in Hi! Did you land safely?
    out Yes, an hour ago. It is so warm here!
    in Lucky you. It has rained all week
    out Are you still coming on Friday?
    in Of course. Can you meet me at the station?
    out Sure, just text me when you are close
    in Thank you! Say hello to your mum
    out I will. See you soon
    input Message`,
  other: `
    bar Weather
    picture mountains
    title Sunny, 24 degrees
    meta Light wind from the north · Humidity 31%
    row Monday | Clear, 26
    row Tuesday | Cloudy, 22
    row Wednesday | Showers, 18
    row Thursday | Clear, 23
    row Friday | Clear, 27
    text Air quality is good today.`
};
