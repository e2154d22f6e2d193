import { foldSearchText } from '../text.js';

function splitList(text) {
    return text.trim().split(/\s*,\s*/);
}

function splitFoldedList(text) {
    return splitList(foldSearchText(text));
}

/** Labels that are always followed by a credential. */
export const CREDENTIAL_LABELS = splitList(`
    passcode, pass code, password, passphrase, pwd, pw, meeting id, meeting-id, meeting code, meeting number,
    conference id, conference code, access code, entry code, door code, gate code, participant code, guest pin,
    lockbox, zoom id, teams id, skype id, pincode, besprechungs-id, id de réunion, id de reunión, id da reunião,
    kenncode, kennwort, passwort, zugangscode, mot de passe, code secret, code d'accès, code d’accès, contraseña,
    código de acceso, senha, wachtwoord, toegangscode, hasło, lösenord, şifre, пароль, код доступа, идентификатор,
    كلمة المرور, رمز المرور, סיסמה`);

/** The same in scripts that put no space around a word. */
export const UNSPACED_CREDENTIAL_LABELS = splitList(`
    パスコード, パスワード, 暗証番号, 密码, 密碼, 会议号, 會議號, 비밀번호, 암호`);

/** Labels that also occur in names ("Pin Oak Room"), so their value must look like a code. */
export const AMBIGUOUS_CREDENTIAL_LABELS = splitList('id, pin, code, pass, key, secret, código, codice, clave, код');

/** Words that a room's name or number follows. */
export const ROOM_WORDS = splitList('room, rm, floor, level, suite, hall, lab, building, raum, salle, sala');

/** Phrases with which a conferencing service starts a part of its invitations. */
export const INVITATION_PHRASES = splitList(`
    topic:, one tap mobile, find your local number, find a local number, need help, join on your, join the meeting,
    join from, join by, joining info, click here to join, tap to join, to join the, more phone numbers`);

/** Conferencing services. This list and the following ones are in `foldSearchText` form. */
export const SERVICE_NAMES = splitFoldedList(`
    zoom, teams, msteams, gmeet, hangouts, webex, skype, slack, jitsi, whereby, gotomeeting, facetime, whatsapp,
    discord, bluejeans, 腾讯会议`);

/** Words that name a remote channel. */
export const REMOTE_WORDS = new Set(
    splitFoldedList(`
        online, virtual, virtually, remote, remotely, video, videocall, videoconference, teleconference, webinar, web,
        phone, telephone, tel, mobile, call, dial, dialin, link, url, meet, hangout, chime, telefon, telefonisch, telko,
        einwahl, videokonferenz, visio, visioconference, ligne, linea, telefono, videollamada, remoto, онлайн, тел,
        телефон, зум, видеозвонок, ссылка, オンライン, オンライン会議, web会議, zoom会議, teams会議, zoomミーティング, 電話,
        线上, 線上, 在线, 线上会议, 視訊會議, 视频会议, 电话, 链接, 온라인, 화상회의, الإنترنت, أونلاين, ऑनलाइन`).concat(
        SERVICE_NAMES,
    ),
);

/** Words that accompany REMOTE_WORDS, a link or a number, and name no physical location alone. */
export const FILLER_WORDS = new Set(
    splitFoldedList(`
        microsoft, ms, google, cisco, amazon, meeting, conference, audio, join, click, here, see, notes, invite, only,
        follow, follows, business, toll, free, hybrid, the, in, on, at, by, to, for, via, or, and, with, us, com, me,
        conf, use, this, also, too, otherwise, calendar, description, person, location, where, besprechung, reunion, per, oder,
        und, en, ou, ミーティング, 회의, عبر`),
);

/** Whole phrases that identify no particular location, or a different one for each organiser. */
export const UNSPECIFIED_PHRASES = new Set(
    splitFoldedList(`
        tbd, tba, tbc, t b d, t b a, t b c, n a, na, none, unknown, anywhere, various, no location, room tbd,
        room tbc, location tbd, location tbc, venue tbd, venue tbc, to be determined, to be decided, to be confirmed,
        to be announced, in person, on site, onsite, off site, offsite, office, the office, my office, your office,
        my desk, home, home office, wfh, client site, customer site, virtual room, virtual meeting room, noch offen,
        wird noch bekannt gegeben, à définir, à confirmer, por definir, por confirmar, da definire, уточняется, 未定,
        待定, 미정`),
);
