from io import BytesIO

from PIL import Image, ImageDraw

from dev.seed.course import Portrait

SKIN_COLOR = "#E8B48C"
SHADOW_COLOR = "#D49A72"
CHEEK_COLOR = "#E59A82"
FEATURE_COLOR = "#2B1A12"


def draw_portrait(portrait: Portrait) -> BytesIO:
    """Return a PNG of a child's head and shoulders. The server's downscaling smooths its edges."""
    image = Image.new("RGB", (1000, 1000), portrait.background)
    draw = ImageDraw.Draw(image)
    draw.rounded_rectangle((230, 150, 770, 800), radius=260, fill=portrait.hair)
    draw.ellipse((140, 750, 860, 1300), fill=portrait.shirt)
    draw.rounded_rectangle((425, 620, 575, 830), radius=70, fill=SHADOW_COLOR)
    draw.ellipse((295, 230, 705, 710), fill=SKIN_COLOR)
    draw.chord((250, 110, 600, 400), start=-30, end=160, fill=portrait.hair)
    draw.chord((470, 170, 740, 420), start=30, end=230, fill=portrait.hair)
    draw.ellipse((330, 160, 690, 320), fill=portrait.hair)
    for center_x in (420, 580):
        draw.ellipse((center_x - 18, 455, center_x + 18, 503), fill=FEATURE_COLOR)
    for center_x in (372, 628):
        draw.ellipse((center_x - 34, 535, center_x + 34, 579), fill=CHEEK_COLOR)
    draw.arc((478, 515, 522, 560), start=30, end=150, fill=SHADOW_COLOR, width=10)
    draw.arc((430, 530, 570, 630), start=25, end=155, fill=FEATURE_COLOR, width=12)
    output = BytesIO()
    image.save(output, "PNG", compress_level=1)
    output.seek(0)
    return output
