export const vietnamese = {
  countries: 'VN',
  spellings: [],
  words: {
    given: `
      bích bình cường đình đức hải hằng hạnh hiếu hoàng hồng hữu khánh khoa kiên mạnh ngân nghĩa
      ngọc nhung phúc quốc quỳnh thắng thảo thị tiến trọng tuấn tùng tuyết văn việt xuân yến`,
    surname: `
      bùi đặng đào đỗ đoàn dương huỳnh lê lương ngô nguyễn phạm phan trần trịnh trương võ vũ`,
    role: `
      bác_sĩ chủ_tịch chuyên_viên cửa_hàng_trưởng đại_diện giám_đốc giảng_viên kế_toán
      kiến_trúc_sư kỹ_sư luật_sư nhân_viên phó_phòng phụ_trách quản_lý trợ_lý trưởng_nhóm
      trưởng_phòng`,
    rank: 'cao_cấp điều_hành khu_vực phó tổng',
    function: `
      bán_hàng dự_án hành_chính khách_hàng kinh_doanh kỹ_thuật nhân_sự phát_triển quan_hệ
      tài_chính tư_vấn`,
    unit: 'chi_nhánh phòng văn_phòng',
    organisation: `
      bệnh_viện công_ty cửa_hàng đại_học học_viện khách_sạn ngân_hàng nhà_hàng nha_khoa tập_đoàn
      trung_tâm`,
    trade: `
      bảo_hiểm bất_động_sản cổ_phần công_nghệ công_nghiệp đầu_tư dịch_vụ điện_tử du_lịch giải_pháp
      giáo_dục nội_thất phần_mềm quảng_cáo quốc_tế sản_xuất thiết_bị thiết_kế thời_trang
      thương_mại truyền_thông vận_tải viễn_thông xây_dựng xuất_nhập_khẩu`,
    label: 'di_động địa_chỉ điện_thoại',
    street: 'khu_công_nghiệp tòa_nhà',
    landmark: 'district hcm kcn ngõ quận tầng tp ward',
    place: `
      ba_đình bình_dương cần_thơ cầu_giấy đà_nẵng đống_đa đồng_nai hà_nội hai_bà_trưng hải_phòng
      hcmc hồ_chí_minh hoàn_kiếm sài_gòn saigon tân_bình việt_nam`,
  },
};
