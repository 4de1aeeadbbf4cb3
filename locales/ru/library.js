export default {
  photo: "Фото",
  screenshot: "Скриншот",
  albums: "Альбомы",
  moreActions: "Другие действия",
  empty: {
    title: "Фото пока нет",
    message: "Сделайте фото или скриншот — они появятся здесь.",
    limited: "Выберите фото для Sandiq — они появятся здесь."
  },
  scan: {
    looking: "Ищем ваши фото…",
    progress: "Ищем фото: {{listed, number}} из {{total, number}}",
    failedTitle: "Не удалось получить список фото",
    failedMessage: "Телефон не ответил. Ничего не изменилось и не пропало.",
    incomplete: "Здесь могут быть не все фото: телефон не выдал полный список.",
    retry: "Повторить"
  },
  months: {
    jump: "Перейти к месяцу",
    jumpFrom: "{{month}}. Перейти к другому месяцу",
    year: "Год",
    withCount_one: "{{month}}, {{count}} фото",
    withCount_few: "{{month}}, {{count}} фото",
    withCount_many: "{{month}}, {{count}} фото",
    withCount_other: "{{month}}, {{count}} фото",
    select_one: "{{month}} целиком, {{count}} фото",
    select_few: "{{month}} целиком, {{count}} фото",
    select_many: "{{month}} целиком, {{count}} фото",
    select_other: "{{month}} целиком, {{count}} фото"
  },
  selection: {
    start: "Выбрать",
    cancel: "Отменить выбор",
    all: "Выбрать все",
    clear: "Снять выбор",
    none: "Выберите фото",
    count: "Выбрано: {{count}}",
    countOf: "Выбрано: {{count}} из {{limit, number}}",
    limit: "Можно выбрать не больше {{limit, number}} фото."
  },
  viewer: {
    previous: "Предыдущее фото",
    next: "Следующее фото",
    place: "{{place, number}} из {{total, number}}",
    zoomIn: "Увеличить",
    zoomOut: "Уменьшить",
    details: "Сведения",
    hideDetails: "Скрыть сведения",
    text: "Текст",
    textAndCategory: "Текст и категория",
    unreadable:
      "Не удаётся показать фото. Возможно, файл повреждён или телефон не поддерживает его формат.",
    gone: "Фото больше недоступно.",
    goneWhy: "Возможно, его удалили или переместили. Вернитесь назад, к остальным фото."
  },
  facts: {
    date: "Дата",
    size: "Размер",
    dimensions: "Разрешение",
    name: "Имя файла",
    measuring: "Считаем…",
    unknown: "Неизвестно"
  }
};
