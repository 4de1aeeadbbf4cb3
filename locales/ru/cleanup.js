export default {
  quickWins: "С чего начать",
  byMonth: "По месяцам",
  offers: { largest: "Самые большие фото", screenshots: "Скриншоты старше трёх месяцев" },
  piles: { largest: "Самые большие фото", screenshots: "Старые скриншоты" },
  toReview: "Не разобрано: {{count}}",
  reviewed: "Всё разобрано",
  nothingToReview: "Разбирать нечего",
  measuring: "Узнаём размеры фото…",
  emptyPile: "Сейчас здесь нет фото.",
  size: {
    counting: "считаем размер…",
    soFar: "{{size}}, ещё считаем…",
    atLeast: "не меньше {{size}}",
    unknown: "размер неизвестен"
  },
  verdicts: { kept: "Оставить", deleted: "Удалить" },
  enlarge: "Крупнее",
  progressLabel: "Разобрано фото",
  progress: "{{reviewed, number}} из {{total, number}}",
  howTo: "Смахните влево или вправо",
  toFree: "Освободится {{size}}",
  inAlbum: "Есть в альбоме",
  inCapsule: "В запечатанной капсуле",
  summary: {
    title: "Всё разобрано!",
    kept: "Оставлено",
    deleted: "Удалено",
    freed: "Освободится",
    space: "Место освободится, когда вы очистите корзину.",
    next: "Дальше: {{month}}",
    openTrash: "Открыть корзину"
  },
  startOver: {
    label: "Заново",
    title: "Разобрать ещё раз?",
    message: "Оставленные фото можно будет разобрать снова. Удалённые останутся в корзине."
  }
};
