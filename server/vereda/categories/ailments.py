"""Categories for medicinal studies, by body system, in the manner of Cook (1995)."""

from vereda.forms.definition import TextMap

LABELS_BY_ID = {
    "digestive": ("Sistema digestivo", "Digestive system", "Sistema digestório"),
    "respiratory": ("Sistema respiratorio", "Respiratory system", "Sistema respiratório"),
    "skin": ("Piel", "Skin", "Pele"),
    "infections": ("Fiebre e infecciones", "Fever and infections", "Febre e infecções"),
    "pain": ("Dolor e inflamación", "Pain and inflammation", "Dor e inflamação"),
    "injuries": ("Heridas y golpes", "Injuries", "Ferimentos"),
    "musculoskeletal": ("Músculos y huesos", "Muscles and bones", "Músculos e ossos"),
    "circulatory": ("Corazón y sangre", "Heart and blood", "Coração e sangue"),
    "genitourinary": ("Sistema genitourinario", "Genitourinary system", "Sistema geniturinário"),
    "pregnancy": ("Embarazo y parto", "Pregnancy and birth", "Gravidez e parto"),
    "metabolic": ("Metabolismo y nutrición", "Metabolism and nutrition", "Metabolismo e nutrição"),
    "nervous": ("Nervios y salud mental", "Nerves and mental health", "Nervos e saúde mental"),
    "sensory": ("Ojos y oídos", "Eyes and ears", "Olhos e ouvidos"),
    "poisonings": ("Mordeduras y venenos", "Bites and poisonings", "Picadas e envenenamentos"),
    "cultural": ("Síndromes culturales", "Cultural syndromes", "Síndromes culturais"),
    "other_ailments": ("Otros padecimientos", "Other ailments", "Outros males"),
}

AILMENT_CATEGORIES: dict[str, TextMap] = {
    category_id: {"es": es, "en": en, "pt": pt}
    for category_id, (es, en, pt) in LABELS_BY_ID.items()
}
