const buildAnnouncement = (id, hoursAgo, translations) => ({
  id,
  hoursAgo,
  ...translations.az,
  translations,
});

export const ANNOUNCEMENTS = [
  buildAnnouncement("caspian-sessions", 5, {
    az: { title: "Caspian Sessions", body: "Hər cümə, gün doğana qədər dip-haus." },
    en: { title: "Caspian Sessions", body: "Deep house until the sun comes up, every Friday." },
    ru: { title: "Caspian Sessions", body: "Дип-хаус до рассвета, каждую пятницу." },
  }),
  buildAnnouncement("jazz-mugham", 52, {
    az: {
      title: "Launcda caz-muğam",
      body: "Hər bazar 22:30-da tar, piano və kontrabas. Səhnəyə yaxın masalar tez tutulur.",
    },
    en: {
      title: "Jazz mugham in the Lounge",
      body: "Tar, piano and double bass, Sundays at 22:30. The tables by the stage go first.",
    },
    ru: {
      title: "Джаз-мугам в лаунже",
      body: "Тар, рояль и контрабас по воскресеньям в 22:30. Столы у сцены разбирают первыми.",
    },
  }),
  buildAnnouncement("new-cocktails", 148, {
    az: {
      title: "Yeni kokteyl menyusu",
      body: "Abşeron zəfəranı, Lənkəran feyxoası və Göyçay narı. Masanızla birlikdə əvvəlcədən sifariş edin.",
    },
    en: {
      title: "A new cocktail menu",
      body: "Absheron saffron, Lankaran feijoa and Goychay pomegranate. Pre-order them with your table.",
    },
    ru: {
      title: "Новая коктейльная карта",
      body: "Апшеронский шафран, ленкоранская фейхоа и гёйчайский гранат. Закажите заранее вместе со столом.",
    },
  }),
  buildAnnouncement("terrace-open", 340, {
    az: {
      title: "Terras bütün il açıqdır",
      body: "Şüşə arakəsmələr küləyi saxlayır, buxtanın mənzərəsi isə sizinlə qalır.",
    },
    en: {
      title: "The Terrace is open all year",
      body: "Glass screens keep the wind out and the view of the bay in.",
    },
    ru: {
      title: "Терраса открыта круглый год",
      body: "Стеклянные экраны защищают от ветра, а вид на бухту остаётся с вами.",
    },
  }),
  buildAnnouncement("qr-entry", 700, {
    az: {
      title: "Növbəsiz giriş",
      body: "Rezervasiyanızın QR kodunu girişdə göstərin. Kod internet olmadan da açılır.",
    },
    en: {
      title: "Skip the line",
      body: "Show your reservation's QR code at the door. It opens without a connection, too.",
    },
    ru: {
      title: "Вход без очереди",
      body: "Покажите QR-код брони на входе. Он открывается и без интернета.",
    },
  }),
];
