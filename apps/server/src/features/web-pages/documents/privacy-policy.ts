import type { LegalDocument } from './legal-document';

export const PRIVACY_POLICY: LegalDocument = {
  name: 'privacy',
  revisionDate: '2027-01-11',
  sections: {
    en: [
      {
        heading: 'In short',
        paragraphs: [
          'You can browse Takeout Finder without an account. It has no advertising and no analytics, reads no advertising identifier, and does not sell your data. These web pages set no cookies.',
        ],
      },
      {
        heading: 'Your location and searches',
        paragraphs: [
          'If you allow it, the app reads your location while you are using it, never in the background. Your location, or the place that you chose, and what you search for are sent to our server to find results. We neither store nor log them.',
          'If you run a listing and put its pin at your current position, that position becomes part of the listing.',
        ],
      },
      {
        heading: 'Your account',
        paragraphs: [
          'When you sign in, we store your email address, your favourites, the display name if you set one, your sign-in sessions, and when you joined and accepted the terms. We use the address to send you confirmation codes. Other users see neither your address, your display name nor your favourites.',
          'To limit guessing of codes, we keep a keyed hash of the email address and IP address of each request for a code for about an hour, and of each wrong code for about a day. The hashes cannot be read without our key.',
        ],
      },
      {
        heading: 'Listings and photos',
        paragraphs: [
          'Everything in a published listing is public, in the app and on the web: its name, description, phone number, address, position, hours, menu, stops, perk and photos. A listing also carries a random id of its operator, so that diners can block them. Drafts and hidden listings are not shown to other users.',
          'The app receives only the photos that you pick. We remove their metadata, including where they were taken. Past stops are deleted after 35 days.',
        ],
      },
      {
        heading: 'Reports',
        paragraphs: [
          'A report holds the listing, the reason, your comment and the time. It is not linked to you, is not shown to the operator, and is deleted with the listing.',
        ],
      },
      {
        heading: 'On your phone',
        paragraphs: [
          'The app keeps your settings, recent places, blocked operators, unsaved edits, and a copy of recent results and favourites for use offline. Sign-in tokens are kept in the phone’s secure storage.',
        ],
      },
      {
        heading: 'Other companies',
        paragraphs: [
          'Our hosting and email providers process data on our behalf. The map comes from Apple on iPhone and from Google on Android, which therefore learn the area that you view. Directions open in a maps service, which receives the destination. Their own privacy policies apply. Otherwise we disclose data only where the law requires it.',
          'Our application’s logs record the kind, result and duration of each request. They hold no IP address, email address, location or search text. Your IP address is held only in the server’s memory, to limit the rate of requests.',
        ],
      },
      {
        heading: 'Deleting your data',
        paragraphs: [
          'You can delete your account in the app under Account, or with “Delete account” at the foot of this page. That removes your email address, sessions, favourites, listings and photos from the service at once. Cached photos expire within an hour, and copies in backups last until those are replaced.',
          'What remains is the ids of deleted listings, so that nobody can take over their links, and the hashes above until they expire. If an account was banned, the hash of its address is kept to enforce the ban.',
          'To see or correct the data that we hold about you, write to the address below.',
        ],
      },
    ],
    ja: [
      {
        heading: '概要',
        paragraphs: [
          'テイクアウトファインダーは、アカウントがなくても閲覧できます。広告の表示、アクセス解析、広告識別子の取得、データの販売は行いません。このウェブサイトはCookieを使用しません。',
        ],
      },
      {
        heading: '位置情報と検索内容',
        paragraphs: [
          '許可をいただいた場合に限り、アプリの使用中のみ位置情報を取得します。現在地または選択した場所と検索語は、結果を返すためにサーバーへ送信されますが、保存もログへの記録も行いません。',
          '掲載者がお店のピンを現在地に合わせた場合、その位置は掲載情報の一部になります。',
        ],
      },
      {
        heading: 'アカウント',
        paragraphs: [
          'ログインすると、メールアドレス、お気に入り、表示名（設定した場合）、ログイン状態、登録日時、利用規約への同意日時を保存します。メールアドレスは確認コードの送信に使用します。メールアドレス、表示名、お気に入りがほかの利用者に表示されることはありません。',
          '不正なログインを防ぐため、メールアドレスとIPアドレスの鍵付きハッシュ値を、コードの送信時は約1時間、コードの入力を誤った際は約1日保存します。この値は鍵がなければ読み取れません。',
        ],
      },
      {
        heading: '掲載情報と写真',
        paragraphs: [
          '公開中の掲載情報（店名、紹介文、電話番号、住所、位置、営業時間、メニュー、出店予定、特典、写真）は、アプリとウェブで誰でも閲覧できます。ブロック機能のため、掲載者を示すランダムなIDも含まれます。下書きと非公開の掲載情報は、ほかの利用者には表示されません。',
          'アプリが受け取るのは、選択した写真だけです。撮影場所などのメタデータは取り除きます。終了した出店予定は35日後に削除します。',
        ],
      },
      {
        heading: '報告',
        paragraphs: [
          '報告には、対象のお店、理由、コメント、日時が記録されます。報告した方とは結び付けず、掲載者にも表示しません。お店が削除されると、報告も削除されます。',
        ],
      },
      {
        heading: '端末に保存する情報',
        paragraphs: [
          '設定、最近選んだ場所、ブロックした掲載者、編集中の内容、オフラインで使うための検索結果とお気に入りの写しを端末に保存します。ログイン用のトークンは、端末の安全な保管領域に保存します。',
        ],
      },
      {
        heading: '外部の事業者',
        paragraphs: [
          'サーバーの運用とメールの送信は、外部の事業者に委託しています。地図はiPhoneではApple、AndroidではGoogleが提供するため、表示中の範囲が各社に伝わります。経路案内は地図サービスで開き、目的地がそのサービスに渡ります。これらには各社のプライバシーポリシーが適用されます。そのほか、法令に基づく場合を除き、情報を第三者に提供しません。',
          'アプリケーションのログには、リクエストの種類、結果、処理時間を記録します。IPアドレス、メールアドレス、位置情報、検索語は含みません。IPアドレスは、アクセス数を制限するためにサーバーのメモリ上でのみ保持します。',
        ],
      },
      {
        heading: 'データの削除',
        paragraphs: [
          'アカウントは、アプリのアカウント画面か、このページ下部の「アカウントの削除」から削除できます。メールアドレス、ログイン状態、お気に入り、掲載情報、写真は、サービスからただちに削除されます。キャッシュされた写真は1時間以内に失効し、バックアップ内の写しはバックアップが更新されるまで残ります。',
          '削除後も、リンクの乗っ取りを防ぐための掲載IDと、期限内の上記ハッシュ値は残ります。利用を停止されたアカウントについては、停止を続けるためにメールアドレスのハッシュ値を保持します。',
          '保有する情報の開示や訂正をご希望の場合は、下記の窓口までご連絡ください。',
        ],
      },
    ],
  },
};
