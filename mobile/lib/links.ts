/** The addresses that leave the app, in messages and QR codes. Each opens a screen of the web app. */
export const links = {
  invite: (origin: string, code: string) => `${origin}/join/${code}`,
  course: (origin: string, courseId: string) => `${origin}/course/${courseId}`,
  certificate: (origin: string, serial: string) => `${origin}/certificate/${serial}`,
};
