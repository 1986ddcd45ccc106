"""Level 1 of the Economic Botany Data Collection Standard (Cook 1995), by category id."""

from vereda.forms.definition import TextMap

STANDARD_USE_CATEGORIES: dict[str, TextMap] = {
    "food": {"es": "Alimento", "en": "Food", "pt": "Alimento"},
    "food_additives": {
        "es": "Aditivos alimentarios",
        "en": "Food additives",
        "pt": "Aditivos alimentares",
    },
    "animal_food": {"es": "Alimento para animales", "en": "Animal food", "pt": "Alimento animal"},
    "bee_plants": {"es": "Plantas melíferas", "en": "Bee plants", "pt": "Plantas apícolas"},
    "invertebrate_food": {
        "es": "Alimento para invertebrados",
        "en": "Invertebrate food",
        "pt": "Alimento para invertebrados",
    },
    "materials": {"es": "Materiales", "en": "Materials", "pt": "Materiais"},
    "fuels": {"es": "Combustibles", "en": "Fuels", "pt": "Combustíveis"},
    "social_uses": {"es": "Usos sociales", "en": "Social uses", "pt": "Usos sociais"},
    "vertebrate_poisons": {
        "es": "Venenos para vertebrados",
        "en": "Vertebrate poisons",
        "pt": "Venenos para vertebrados",
    },
    "non_vertebrate_poisons": {
        "es": "Venenos para no vertebrados",
        "en": "Non-vertebrate poisons",
        "pt": "Venenos para não vertebrados",
    },
    "medicines": {"es": "Medicinas", "en": "Medicines", "pt": "Medicamentos"},
    "environmental_uses": {
        "es": "Usos ambientales",
        "en": "Environmental uses",
        "pt": "Usos ambientais",
    },
    "gene_sources": {"es": "Fuentes de genes", "en": "Gene sources", "pt": "Fontes de genes"},
}
