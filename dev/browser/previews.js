import element from "../site/panel/element.js";

export const photosInWords = (count) =>
  count === 1 ? "1 photo" : `${count.toLocaleString("en")} photos`;

export const preview = ({ name, uri, bytes }) =>
  element("img", {
    alt: name ?? "",
    loading: "lazy",
    src: uri ?? URL.createObjectURL(new Blob([bytes]))
  });

export const pictureGrid = (pictures) => element("div", { className: "pictures" }, ...pictures);

export const firstPreviews = (phone, assetIds) =>
  pictureGrid(assetIds.slice(0, 3).map(phone.photos.get).filter(Boolean).map(preview));
