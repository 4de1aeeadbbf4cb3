const two = (number) => String(number).padStart(2, "0");

/** The name that a phone gives a picture taken at that time. */
export default function cameraName(time, isScreenshot) {
  const date = new Date(time);
  const day = `${date.getFullYear()}${two(date.getMonth() + 1)}${two(date.getDate())}`;
  const clock = `${two(date.getHours())}${two(date.getMinutes())}${two(date.getSeconds())}`;
  return isScreenshot ? `Screenshot_${day}-${clock}.jpg` : `IMG_${day}_${clock}.jpg`;
}
