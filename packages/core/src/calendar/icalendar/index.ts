export { parseCalendarFile } from "./parse-calendar";
export { createAnswerFile, createEventFile } from "./write-calendar";
