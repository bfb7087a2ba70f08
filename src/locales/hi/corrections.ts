import type { en } from '@/locales/en';

export const corrections: typeof en.corrections = {
  send: 'सुझाव भेजें',
  sent: 'धन्यवाद! मॉडरेटर इसे जाँचेंगे।',
  tooLong: 'यह बहुत लंबा है। छोटा करें।',
  kinds: {
    wrong_location: 'नक्शे पर जगह गलत है',
    closed: 'हमेशा के लिए बंद हो गया',
    new_station: 'नया पंप',
    other: 'नाम, समय या दूसरी जानकारी',
  },
  pin: {
    label: 'नक्शे पर जगह',
    hint: 'पिन पंप पर आने तक नक्शा खिसकाएँ।',
    unplaced: 'नक्शा बड़ा करें और खिसकाकर पिन पंप पर रखें।',
    move: 'पिन खिसकाएँ',
    useLocation: 'मेरी लोकेशन लें',
    locating: 'लोकेशन ढूँढ रहे हैं…',
    noLocation: 'आपकी लोकेशन नहीं मिली। नक्शा खुद खिसकाएँ।',
  },
  duplicate: {
    listed: '{{name}} इस पिन से {{distance}} दूर है। क्या यह वही पंप है?',
    closed: 'बंद हो चुका {{name}} इस पिन से {{distance}} दूर है। क्या यह वही पंप है?',
    view: 'देखें',
  },
  add: {
    title: 'छूटा हुआ पंप जोड़ें',
    description: 'सभी ड्राइवरों के लिए नक्शे पर डालें',
    nameLabel: 'पंप का नाम (ज़रूरी नहीं)',
    namePlaceholder: 'जैसा बोर्ड पर लिखा है',
    reviewNotice: 'मॉडरेटर की जाँच के बाद यह नक्शे पर दिखेगा।',
  },
  suggest: {
    title: 'सुधार सुझाएँ',
    question: '{{name}} के बारे में क्या गलत है?',
    note: 'नोट (ज़रूरी नहीं)',
    change: 'क्या बदलना चाहिए?',
    changeMissing: 'लिखें कि क्या बदलना है।',
  },
  own: {
    title: 'मेरे सुझाव',
    description: 'देखें कौन से मंज़ूर हुए',
    emptyTitle: 'अभी कोई सुझाव नहीं',
    emptyMessage: 'छूटा हुआ पंप जोड़ें, या कोई पंप खोलकर “सुधार सुझाएँ” दबाएँ।',
    states: { pending: 'जाँच बाकी', approved: 'मंज़ूर', rejected: 'नामंज़ूर' },
  },
  flag: {
    title: 'रिपोर्ट की शिकायत',
    question: 'इसमें क्या गलत है?',
    send: 'शिकायत भेजें',
    sent: 'धन्यवाद। आपकी शिकायत दर्ज हो गई।',
    flagged: 'आपने इस रिपोर्ट की शिकायत की है',
    reasons: {
      wrong_wait: 'इंतज़ार का समय गलत',
      wrong_status: 'पंप की स्थिति गलत',
      offensive: 'गंदी भाषा',
      spam: 'विज्ञापन या स्पैम',
      other: 'कुछ और',
    },
  },
};
