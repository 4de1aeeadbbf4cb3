// Model-written. The shops and numbers are made up.
export default {
  recipes: `
    bar Recipes
    picture tea
    title Green tea with quince
    meta 15 minutes · 4 servings
    heading Ingredients
    row Green tea | 2 tsp
    row Quince, sliced | 100 g
    row Honey | 2 tbsp
    row Water | 1 litre
    heading Method
    text Boil the quince for ten minutes. Pour over the tea, stir in the honey and serve hot.`,
  products: `
    bar Продукты
    picture bazaar
    title Набор специй, 6 банок
    rating 4,9 · 58 отзывов
    price 72 000 сум
    chips В наличии | Доставка сегодня
    row Вес | 480 г
    row Продавец | Лавка пряностей
    row Возврат | 14 дней
    button Купить сейчас`,
  places: `
    map
    title Chorvoq suv ombori
    rating 4,8 · 3 410 ta sharh
    meta Dam olish maskani · 78 km uzoqlikda
    chips Saqlash | Ulashish
    row Manzil | Boʻstonliq tumani
    row Ish vaqti | Har kuni ochiq
    text Togʻlar orasidagi koʻl va sohil.
    button Yoʻnalish olish`
};
