import type { backup as english } from '../en/backup';
import type { Translation } from '../translation';

export const backup: Translation<typeof english> = {
  title: 'バックアップと復元',
  summary: '機種変更や紛失に備える',
  intro: '紛失や機種変更に備えて、データを保存しましょう。',
  contents: '設定と次のデータを保存します',
  routesWarning: {
    title: '走行ルートが含まれます',
    message:
      'ファイルは暗号化されません。走った場所や、自転車・事故・盗難の情報がわかるため、取り扱いにご注意ください。',
  },
  done: '完了',
  kinds: {
    rides: '走行記録',
    tracks: 'ルート',
    bikes: '自転車',
    checks: '点検',
    quizResults: 'クイズ結果',
    incidents: '事故・盗難',
    photos: '写真',
  },
  progress: {
    writing: 'バックアップを作成中…',
    verifying: 'ファイルを確認中…',
    restoring: '復元中…',
    hint: 'アプリを開いたままお待ちください。',
  },
  export: {
    action: 'バックアップを作成',
    ready: 'ファイルができました',
    readyMessage: 'クラウドやパソコンなど、この端末以外の場所に保存してください。',
    shareAgain: '保存・共有する',
    failures: {
      oversized: {
        title: 'データが大きすぎます',
        message: '保存できるのは{{limit}}までです。写真を減らして、もう一度お試しください。',
      },
      write: {
        title: '作成できませんでした',
        message:
          '端末の空き容量が足りない可能性があります。空きを増やして、もう一度お試しください。',
      },
      share: {
        title: '共有できませんでした',
        message: '共有画面を開けませんでした。データは無事です。もう一度お試しください。',
      },
    },
  },
  restore: {
    action: 'ファイルから復元',
    createdAt: 'バックアップの作成日時',
    contents: 'ファイルの内容',
    itemCount: '全{{itemCount}}件',
    newCount: '{{newCount}}件追加',
    nothingToAdd: '追加なし',
    mergeNote: '端末にないデータだけを追加します。今ある記録は変わりません。',
    upToDate: {
      title: '追加するデータはありません',
      message: 'このファイルの記録は、すべて端末にあります。',
    },
    replaceSettings: '設定も復元する',
    settingsNote:
      '基準速度{{refSpeedKmh}} km/h、体重{{weightKg}} kgのほか、警告音・バイブレーション・言語の設定です。',
    cap: {
      title: '走行記録は{{maxCount}}件までです',
      skipped_other: 'ファイル内の{{count}}件は追加されません。',
      evicted_other: '端末の古い記録{{count}}件が削除されます。',
      toggle: '古い記録を削除して追加する',
      confirmTitle_other: '{{count}}件の記録を削除しますか？',
      confirmMessage: '{{date}}までの記録を削除して、新しい記録を追加します。元に戻せません。',
      confirm: '削除して復元',
    },
    confirm: '復元する',
    restored: '復元しました',
    settings: '設定',
    settingsRestored: '復元済み',
    pickAgain: 'ファイルを選び直す',
    unchanged: '端末のデータは無事です',
    failures: {
      foreign: {
        title: '対応していないファイルです',
        message:
          'ちりんのバックアップではありません。名前が「chirin-backup」で始まるファイルを選んでください。',
      },
      newer: {
        title: 'アプリを更新してください',
        message: '新しいバージョンで作成されたファイルです。更新してから、もう一度お試しください。',
      },
      truncated: {
        title: 'ファイルが不完全です',
        message: '途中で切れています。ダウンロードやコピーをやり直してください。',
      },
      damaged: {
        title: 'ファイルが壊れています',
        message: '読み込めない部分があります。コピーし直すか、別のバックアップを選んでください。',
      },
      oversized: {
        title: 'ファイルが大きすぎます',
        message: '復元できるのは{{limit}}までです。別のファイルを選んでください。',
      },
      read: {
        title: 'ファイルを開けませんでした',
        message:
          'クラウド上のファイルは先にダウンロードしてください。端末の空き容量もご確認ください。',
      },
      write: {
        title: '復元できませんでした',
        message:
          '端末の空き容量が足りない可能性があります。空きを増やして、もう一度お試しください。',
      },
      reload: {
        title: 'アプリを再起動してください',
        message: 'データは復元されています。次に起動したときに表示されます。',
      },
      rideInProgress: {
        title: '走行を記録中です',
        message: '走行を終了して保存してから、復元してください。',
      },
    },
  },
  storage: {
    title: '使用容量',
    measuring: '計算中…',
    failed: '使用容量を計算できませんでした。',
    kinds: {
      rides: '走行記録とルート',
      photos: '写真',
      records: '自転車・点検などの記録',
      shops: 'お店のデータ',
      other: '設定・その他',
    },
  },
  privacy: {
    title: 'プライバシー',
    summary: '端末の外に送られる情報',
    headline: 'データはあなたの手元に',
    intro:
      'アカウント登録も広告もアクセス解析もありません。端末の外に送られる情報は、以下がすべてです。',
    groups: {
      network: 'アプリが通信するとき',
      rider: 'ご自身で操作したとき',
      system: '端末の機能によるもの',
    },
    addressNote: '一般のウェブサイトと同じく、通信先にはIPアドレスが伝わります。',
    items: {
      registry: {
        title: 'お店の一覧',
        body: '全国の一覧を週に1回ほどダウンロードします。現在地や検索した内容は送りません。',
      },
      map: {
        title: 'お店の地図',
        body: '表示中の範囲（多くは現在地の周辺）、端末の基本情報、利用数の集計用のランダムなIDがMapboxに伝わります。位置情報の収集（テレメトリー）はオフにしています。',
      },
      videos: {
        title: '保険の解説動画',
        body: 'どの動画を再生したかが、配信サーバーに伝わります。',
      },
      links: {
        title: 'ウェブページ・地図・電話',
        body: 'ウェブページはブラウザで開き、登録内容は渡しません。地図アプリには選んだ場所を、電話アプリには番号を渡します。',
      },
      files: {
        title: '共有するファイル',
        body: 'バックアップとGPXには走行ルートが、事故・盗難のPDFには個人情報が含まれます。選んだアプリにだけ渡します。',
      },
      phoneBackup: {
        title: 'iCloud・Googleバックアップ',
        body: 'オンの場合、ルートや写真を含むデータが保存されます。Androidでは25 MBを超えると対象外になるため、アプリのバックアップもご利用ください。',
      },
    },
  },
};
