from dataclasses import dataclass


@dataclass(frozen=True, kw_only=True)
class LabelSheet:
    """A grid of labels that is centred on its page, with no gap between rows. Lengths are in mm."""

    product_name: str
    page_width: float
    page_height: float
    column_count: int
    row_count: int
    label_width: float
    label_height: float
    column_gap: float
    qr_code_size: float
    font_size: float

    @property
    def label_count(self) -> int:
        return self.column_count * self.row_count

    def get_label_position(self, index: int) -> tuple[float, float]:
        """Return the left and top offset of the label at `index` on a page, counted by rows."""
        row_index, column_index = divmod(index, self.column_count)
        column_pitch = self.label_width + self.column_gap
        left_margin = (self.page_width - self.column_count * column_pitch + self.column_gap) / 2
        top_margin = (self.page_height - self.row_count * self.label_height) / 2
        return left_margin + column_index * column_pitch, top_margin + row_index * self.label_height


LABEL_SHEETS = {
    "a4": LabelSheet(
        product_name="Avery L7160",
        page_width=210,
        page_height=297,
        column_count=3,
        row_count=7,
        label_width=63.5,
        label_height=38.1,
        column_gap=2.54,
        qr_code_size=28,
        font_size=2.9,
    ),
    "letter": LabelSheet(
        product_name="Avery 5163",
        page_width=215.9,
        page_height=279.4,
        column_count=2,
        row_count=5,
        label_width=101.6,
        label_height=50.8,
        column_gap=4.76,
        qr_code_size=42,
        font_size=3.9,
    ),
}
