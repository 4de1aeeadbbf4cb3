export default {
  appName: "Sandiq",
  back: "Назад",
  cancel: "Отмена",
  close: "Закрыть",
  continue: "Продолжить",
  delete: "Удалить",
  done: "Готово",
  next: "Далее",
  notNow: "Не сейчас",
  ok: "Понятно",
  retry: "Повторить",
  save: "Сохранить",
  undo: "Отменить",
  clearSearch: "Очистить поиск",
  loading: "Загрузка",
  step: "Шаг {{step}} из {{total}}",
  photos_one: "{{count}} фото",
  photos_few: "{{count}} фото",
  photos_many: "{{count}} фото",

  couldNotOpen: "Sandiq не открывается",
  crashed: "Что-то пошло не так",
  photosAreSafe: "Ваши фото не пострадали.",
  startAgain: "Вернуться к фото",
  afresh: {
    label: "Начать заново",
    title: "Стереть данные Sandiq?",
    message:
      "Альбомы, капсулы, прочитанный текст и ваши отметки пропадут, а фото из корзины вернутся в галерею. Сами фото и сейф останутся.",
    confirm: "Стереть"
  },

  tabs: {
    library: "Галерея",
    screenshots: "Скриншоты",
    cleanup: "Уборка",
    capsules: "Капсулы",
    vault: "Сейф",
    withDue: "{{label}}, {{count}} можно открыть"
  },

  datePatterns: { date: "d MMMM y", day: "d MMMM" },
  byteUnits: { byte: "Б", kilobyte: "КБ", megabyte: "МБ", gigabyte: "ГБ", terabyte: "ТБ" },
  // In the accusative, to follow «через» or «на».
  timeUnits: {
    days_one: "{{count}} день",
    days_few: "{{count}} дня",
    days_many: "{{count}} дней",
    hours_one: "{{count}} час",
    hours_few: "{{count}} часа",
    hours_many: "{{count}} часов",
    minutes_one: "{{count}} минуту",
    minutes_few: "{{count}} минуты",
    minutes_many: "{{count}} минут",
    seconds_one: "{{count}} секунду",
    seconds_few: "{{count}} секунды",
    seconds_many: "{{count}} секунд"
  }
};
