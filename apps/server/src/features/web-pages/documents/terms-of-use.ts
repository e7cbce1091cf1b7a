import type { LegalDocument } from './legal-document';

export const TERMS_OF_USE: LegalDocument = {
  name: 'terms',
  revisionDate: '2027-01-11',
  sections: {
    en: [
      {
        heading: 'The service',
        paragraphs: [
          'Takeout Finder lists takeout shops and food trucks in Japan. It is free for diners and operators. It takes no orders or payments, and results are ordered by distance, never by payment. By using it you agree to these terms.',
        ],
      },
      {
        heading: 'For diners',
        paragraphs: [
          'Operators write their own listings, and we do not check them before they appear. Hours, prices, stops and perks can change. Ask the shop about allergens and ingredients. A purchase is between you and the shop.',
          'The eco box perk is offered by the shop. Bring a clean container; the shop may decline one that it finds unsuitable.',
        ],
      },
      {
        heading: 'Your account',
        paragraphs: [
          'You sign in with a code sent to your email address. Do not share the code. You can delete your account at any time, which also deletes your listings.',
        ],
      },
      {
        heading: 'For operators',
        paragraphs: [
          'List only a business that you run or are authorised to represent, and that has the permits that it needs. Keep its details accurate, show prices with tax included, and honour the perk that you publish.',
          'Upload only text and photos that you have the right to use. They remain yours. You allow us to store, resize and show them in the app, on the listing’s public page and in link previews until you hide or delete them.',
        ],
      },
      {
        heading: 'What is not allowed',
        paragraphs: [
          'We do not tolerate unlawful, false, hateful, sexual or harassing content, impersonation, spam, or material that infringes the rights or privacy of others. Do not disrupt the service or use another person’s account.',
        ],
      },
      {
        heading: 'Reports and suspension',
        paragraphs: [
          'Anyone can report a listing or block its operator in the app. We review reports, and may suspend a listing or ban an account that breaks these terms, without notice. To contest that, write to the address below.',
        ],
      },
      {
        heading: 'Liability',
        paragraphs: [
          'We may change, interrupt or end the service, and do not guarantee that listings are accurate. Except for our intent or gross negligence, we are liable only for direct and ordinary loss that we cause. Nothing here limits your rights under consumer law.',
        ],
      },
      {
        heading: 'Changes and governing law',
        paragraphs: [
          'We publish changes to these terms on this page. The law of Japan governs them.',
        ],
      },
    ],
    ja: [
      {
        heading: 'サービスの内容',
        paragraphs: [
          'テイクアウトファインダーは、日本国内のテイクアウトのお店とキッチンカーを紹介するサービスです。閲覧も掲載も無料です。注文や決済は扱わず、表示は距離の近い順で、料金によって順位が変わることはありません。本サービスを利用した時点で、本規約に同意したものとみなします。',
        ],
      },
      {
        heading: 'お店を探す方へ',
        paragraphs: [
          '掲載情報は各掲載者が作成したもので、運営者は事前の確認を行っていません。営業時間、価格、出店予定、特典は変わることがあります。アレルギーや原材料については、お店に直接ご確認ください。売買は、お客さまとお店との間で成立します。',
          'エコボックスの特典は、各お店が提供するものです。清潔な容器をご持参ください。容器の状態によっては、お店がお断りすることがあります。',
        ],
      },
      {
        heading: 'アカウント',
        paragraphs: [
          'ログインには、メールで届く確認コードを使います。コードを他の人に教えないでください。アカウントはいつでも削除でき、削除すると掲載情報もなくなります。',
        ],
      },
      {
        heading: 'お店を掲載する方へ',
        paragraphs: [
          '掲載できるのは、ご自身が運営するか掲載の権限を持ち、必要な許可を得ているお店に限ります。情報は正確に保ち、価格は税込で表示し、掲載した特典は提供してください。',
          '文章と写真は、使用する権利のあるものだけを登録してください。その権利は掲載者に残ります。掲載者は、非公開にするか削除するまでの間、運営者がそれらを保存、縮小し、アプリ、公開ページ、リンクのプレビューに表示することを許諾するものとします。',
        ],
      },
      {
        heading: '禁止事項',
        paragraphs: [
          '違法、虚偽、差別的、性的、または嫌がらせにあたる内容、なりすまし、スパム、他者の権利やプライバシーを侵害する内容は一切認めません。サービスの妨害と、他人のアカウントの使用も禁止します。',
        ],
      },
      {
        heading: '報告と掲載停止',
        paragraphs: [
          'どなたでも、アプリからお店を報告したり、掲載者をブロックしたりできます。運営者は報告を確認し、本規約に違反する掲載やアカウントを予告なく停止することがあります。異議がある場合は、下記の窓口までご連絡ください。',
        ],
      },
      {
        heading: '責任の範囲',
        paragraphs: [
          '運営者は、本サービスを変更、中断、終了することがあり、掲載情報の正確性を保証しません。運営者に故意または重大な過失がある場合を除き、運営者の責任は、運営者が生じさせた直接かつ通常の損害に限られます。本規約は、消費者契約法などに基づく利用者の権利を制限するものではありません。',
        ],
      },
      {
        heading: '規約の変更と準拠法',
        paragraphs: ['本規約の変更は、このページでお知らせします。本規約は日本法に準拠します。'],
      },
    ],
  },
};
